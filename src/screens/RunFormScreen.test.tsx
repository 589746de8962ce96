import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

async function fillForm(values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, value));
  }
}

async function openForm(values: Record<string, string>) {
  await renderApp({ scenario: 'runs-empty' });
  fireEvent.press(await screen.findByRole('tab', { name: 'Runs' }));
  await pressButton('Add run');
  await fillForm(values);
}

async function openPrefilledForm() {
  await renderApp({ scenario: 'week-7' });
  await pressButton('I did it');
  await screen.findByText(/^Filled in from your plan/);
}

const VALID_RUN = { Distance: '8,5', Duration: '51' };

describe('RunFormScreen', () => {
  it('shows the pace while the runner types', async () => {
    await openForm(VALID_RUN);
    expect(await screen.findByText('6:00')).toBeOnTheScreen();
  });

  it('lists a run saved on a date picked in the calendar', async () => {
    await openForm({ ...VALID_RUN, 'Average heart rate': '148' });
    await pressButton(/^Date,/);
    await pressButton('Monday 15 February 2027');
    await pressButton('Save run');
    expect(
      await screen.findByLabelText(
        'Added run, Monday 15 February 2027, 8.5 km, 51 min, 6:00/km, average heart rate 148',
      ),
    ).toBeOnTheScreen();
  });

  it('completes the session with a much shorter run added through "I did it"', async () => {
    await openPrefilledForm();
    await fillForm({ Distance: '3', Duration: '18' });
    await pressButton('Save run');
    expect(await screen.findByText('Done')).toBeOnTheScreen();
  });

  it('leaves the finish time of a race for the runner to enter', async () => {
    await renderApp({ scenario: 'today-race-day' });
    await pressButton('I did it');
    expect(await screen.findByLabelText('Duration')).toHaveDisplayValue('');
  });

  it('disables future dates', async () => {
    await openForm({});
    await pressButton(/^Date,/);
    expect(await screen.findByRole('button', { name: 'Thursday 18 February 2027' })).toBeDisabled();
  });

  it('closes only the calendar on a hardware back press', async () => {
    await openForm({});
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton(/^Date,/);
    const handleBackPress = addEventListener.mock.lastCall?.[1] as () => boolean;
    act(() => expect(handleBackPress()).toBe(true));
    expect(screen.queryByText('February 2027')).toBeNull();
  });

  it.each([
    ['Distance', '0', 'A run is at least 0.1 km.'],
    ['Duration', '5', 'That beats the world record. Check the distance and the duration.'],
    ['Start time', '18:00', 'A run that starts then has not ended yet.'],
    ['Average heart rate', '20', 'Enter 40 to 230, or leave it empty.'],
  ])('rejects %s "%s" and keeps the input', async (label, value, message) => {
    await openForm({ ...VALID_RUN, [label]: value });
    await pressButton('Save run');
    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(value);
  });

  it('removes the saved run on Undo', async () => {
    await openForm(VALID_RUN);
    await pressButton('Save run');
    await screen.findByText('Added run');
    await pressButton('Undo');
    expect(await screen.findByText('No runs yet')).toBeOnTheScreen();
  });

  it('saves a similar run of the same date only after confirmation', async () => {
    await openForm(VALID_RUN);
    await pressButton('Save run');
    await screen.findByText('Added run');
    await pressButton('Add run');
    await fillForm(VALID_RUN);
    await pressButton('Save run');
    await pressButton('Add as another run');
    expect(await screen.findByText('17 km')).toBeOnTheScreen();
  });

  it('keeps the input when the runner declines to discard it', async () => {
    await openForm(VALID_RUN);
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('8,5');
  });

  it('closes when the runner confirms the discard', async () => {
    await openForm(VALID_RUN);
    await pressButton('Close');
    await pressButton('Discard');
    expect(await screen.findByText('No runs yet')).toBeOnTheScreen();
  });

  it('saves an unchanged prefilled run as an estimate', async () => {
    await openPrefilledForm();
    await pressButton('Save run');
    fireEvent.press(await screen.findByRole('tab', { name: 'Runs' }));
    expect(
      await screen.findByLabelText(/Wednesday 17 February 2027, .*, Estimate$/),
    ).toBeOnTheScreen();
  });

  it('saves a prefilled run with an edited duration as a measured run', async () => {
    await openPrefilledForm();
    await fillForm({ Duration: '47:13' });
    await pressButton('Save run');
    fireEvent.press(await screen.findByRole('tab', { name: 'Runs' }));
    expect(
      await screen.findByLabelText(/Wednesday 17 February 2027, .*, 47 min, .*\/km$/),
    ).toBeOnTheScreen();
  });
});
