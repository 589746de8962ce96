import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { usePreferencesStore } from '@/stores/preferencesStore';

async function toggleReminder() {
  await pressButton('Settings');
  fireEvent.press(await screen.findByRole('switch', { name: 'Morning reminder' }));
}

async function renderWithReminders() {
  const { notifications } = await renderApp({ scenario: 'reminder-on' });
  await waitFor(() => expect(notifications.state.scheduled).toHaveLength(7));
  return notifications.state;
}

it('schedules seven reminders at the chosen time', async () => {
  const { notifications } = await renderApp({ scenario: 'week-7' });
  await toggleReminder();
  await pressButton(/^Reminder time/);
  await pressButton('Increase: Minute');
  await pressButton('Save');
  await waitFor(() =>
    expect(notifications.state.scheduled[0]?.triggerAtMs).toBe(Date.parse('2027-02-17T07:05:00Z')),
  );
});

it('explains a denied permission and schedules nothing', async () => {
  const { notifications } = await renderApp({ scenario: 'week-7' });
  notifications.state.promptResponse = 'denied';
  await toggleReminder();
  expect(await screen.findByText(/Notifications are off for Pacelight/)).toBeOnTheScreen();
  expect(notifications.state.scheduled).toEqual([]);
});

it('cancels the reminders when turned off', async () => {
  const state = await renderWithReminders();
  await toggleReminder();
  await waitFor(() => expect(state.scheduled).toEqual([]));
});

it('replaces the reminders after a language and unit change', async () => {
  const state = await renderWithReminders();
  act(() => void usePreferencesStore.setState({ language: 'tr', unit: 'mi' }));
  await waitFor(() => expect(state.scheduled[0]?.title).toMatch(/^Bugün: .+ mil$/));
});

it('replaces the reminders after a plan change', async () => {
  const state = await renderWithReminders();
  expect(state.scheduled[0]?.title).not.toMatch(/^Today: Easy/);
  await pressButton('Slept badly');
  await screen.findByText('Reshaped');
  await waitFor(() => expect(state.scheduled[0]?.title).toMatch(/^Today: Easy/));
});
