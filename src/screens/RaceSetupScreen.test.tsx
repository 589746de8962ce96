import { act, fireEvent, screen } from '@testing-library/react-native';

import { races } from '@/db/schema/plan';
import { useAuthSessionStore } from '@/stores/authSessionStore';
import { pressButton, pressControl } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

async function openSetup(scenario: string) {
  await renderApp({ scenario });
  await pressButton('Set a race');
}

/** The calendar opens on March 2027, the month of the earliest race date. */
async function chooseRace(distance: string, monthOffset: number, dateLabel: string) {
  await pressControl('radio', distance);
  await pressButton(/^Race date/);
  for (let month = 0; month < monthOffset; month += 1) await pressButton('Next month');
  await pressButton(dateLabel);
}

describe('RaceSetupScreen', () => {
  it('saves a race from only a distance and a date', async () => {
    await openSetup('setup-history');
    await chooseRace('Marathon', 3, 'Sunday 13 June 2027');
    expect(await screen.findByText('16 weeks')).toBeOnTheScreen();
    await pressButton('Save race');
    expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
    expect(screen.queryByText('Set a race to get a plan.')).toBeNull();
  });

  it('saves one race for two presses that arrive before the next render', async () => {
    const { services } = await renderApp({ scenario: 'setup-history' });
    await pressButton('Set a race');
    await chooseRace('Marathon', 3, 'Sunday 13 June 2027');
    const button = screen.getByRole('button', { name: 'Save race' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByRole('tab', { name: 'Today', selected: true });
    const db = await services.openDatabase(
      String(useAuthSessionStore.getState().authSession?.accountId),
    );
    expect(db.select().from(races).all()).toHaveLength(1);
  });

  it('names the earliest date for a race that is too soon, and keeps the choices', async () => {
    await openSetup('setup-history');
    await chooseRace('10K', 0, 'Wednesday 10 March 2027');
    await pressButton('Save race');
    expect(await screen.findByText(/The earliest race date is 17 Mar 2027/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '10K' })).toBeChecked();
  });

  it('asks a runner with no history for a level first', async () => {
    await openSetup('setup-no-history');
    await pressControl('radio', /^Regularly/);
    expect(await screen.findByText('30 km a week')).toBeOnTheScreen();
  });

  it('applies the shorter distance with one tap', async () => {
    await openSetup('setup-low-base');
    await chooseRace('Marathon', 3, 'Sunday 13 June 2027');
    await pressButton(/^Half marathon, same day/);
    expect(await screen.findByRole('radio', { name: 'Half marathon' })).toBeChecked();
    expect(screen.queryByText('Your longest run would be short')).toBeNull();
  });

  it('restores the choice that an alternative replaced', async () => {
    await openSetup('setup-low-base');
    await chooseRace('Marathon', 3, 'Sunday 13 June 2027');
    await pressButton(/^Race on/);
    fireEvent.press(await screen.findByText('Return to my earlier choice'));
    expect(await screen.findByText('Sunday 13 June 2027')).toBeOnTheScreen();
  });

  it('keeps an invalid goal time beside its error', async () => {
    await openSetup('setup-history');
    await pressControl('radio', 'Marathon');
    await pressButton(/^Goal time/);
    fireEvent.changeText(await screen.findByLabelText('Finish time'), '1:30:00');
    await pressButton('Done');
    expect((await screen.findAllByText(/beats the world record/))[0]).toBeOnTheScreen();
    expect(screen.getByLabelText('Finish time')).toHaveDisplayValue('1:30:00');
  });

  it.each([
    ['Race name', 'Name'],
    ['Weekly maximum', 'Distance per week'],
  ])('labels the field of the %s sheet "%s"', async (title, expectedLabel) => {
    await openSetup('setup-history');
    await pressButton(new RegExp(`^${title}`));
    expect(screen.getByLabelText(expectedLabel)).toHaveDisplayValue('');
  });

  it('labels the finish of an underprepared projection a best case', async () => {
    await openSetup('setup-low-base');
    await chooseRace('Marathon', 3, 'Sunday 13 June 2027');
    await screen.findByText('Your longest run would be short');
    expect(screen.getByText('Best-case finish')).toBeOnTheScreen();
  });

  it('shows the likely finish for a sufficient projection', async () => {
    await openSetup('setup-low-base');
    await chooseRace('10K', 3, 'Sunday 13 June 2027');
    expect(await screen.findByText('Likely finish')).toBeOnTheScreen();
  });

  it('asks before discarding edits', async () => {
    await openSetup('setup-history');
    await pressControl('radio', '5K');
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
