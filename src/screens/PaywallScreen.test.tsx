import { fireEvent, screen } from '@testing-library/react-native';

import { seedAccount } from '@dev/scenarios/seedAccount';
import { seedTraining } from '@dev/scenarios/seedTraining';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

async function openPaywall(options = { prepare: (env) => seedAccount(env, { tier: 'free' }) }) {
  const env = await renderApp(options);
  await pressButton('Settings');
  await pressButton('Get Pro');
  return env;
}

async function subscribeMonthly() {
  fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));
  await pressButton('Subscribe monthly');
}

describe('PaywallScreen', () => {
  it('starts the trial without a store purchase', async () => {
    const env = await openPaywall();
    await pressButton('Start 7-day free trial');
    expect(
      await screen.findByText('Free until 24 Feb 2027. Nothing is charged.'),
    ).toBeOnTheScreen();
    expect(env.billing.state.purchase).toBeNull();
  });

  it('opens the tab that led to it once Pro is unlocked', async () => {
    await renderApp({ prepare: (env) => seedAccount(env, { tier: 'free' }) });
    fireEvent.press(await screen.findByRole('tab', { name: /^Plan/ }));
    await pressButton('Start 7-day free trial');
    expect(await screen.findByRole('tab', { name: /^Plan/, selected: true })).toBeOnTheScreen();
  });

  it('shows the saved plan’s projection', async () => {
    await openPaywall({ scenario: 'trial-eligible' });
    expect(await screen.findByText('Your 16 weeks to the marathon are ready.')).toBeOnTheScreen();
  });

  it.each([
    [/^Plan/, 'progress-first-run', 'A plan that adapts to you.'],
    [/^Fueling/, 'progress-first-run', 'Know what to eat on race day.'],
    [/^Fueling/, 'trial-eligible', 'Know what to eat on race day.'],
    [/^Plan/, 'trial-eligible', 'Your 16 weeks to the marathon are ready.'],
    [/^Plan/, 'today-lapsed', 'Your plan is waiting where you left it.'],
  ])('leads with the tab %s in %s', async (name, scenario, expectedTitle) => {
    await renderApp({ scenario });
    fireEvent.press(await screen.findByRole('tab', { name }));
    await screen.findByRole('button', { name: 'Restore' });
    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(expectedTitle);
  });

  it.each([
    [[/Form check/], 'See how you really run.'],
    [[/Tuesday 16 February/, 'Unlock the coach'], 'A coach’s note after every run.'],
  ])('leads with the feature behind %s', async (buttonNames, expectedTitle) => {
    await renderApp({ scenario: 'trial-eligible' });
    fireEvent.press(await screen.findByRole('tab', { name: 'Runs' }));
    for (const name of buttonNames) await pressButton(name);
    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('promises no week that has already passed', async () => {
    await openPaywall({ prepare: (env) => seedTraining(env, { account: { tier: 'free' } }) });
    expect(await screen.findByText('Your plan picks up from today.')).toBeOnTheScreen();
  });

  it('offers no second trial', async () => {
    await openPaywall({ prepare: (env) => seedAccount(env, { tier: 'lapsed' }) });
    expect(await screen.findByRole('radio', { name: /Annual/ })).toBeChecked();
    expect(screen.queryByText(/free trial/)).toBeNull();
  });

  it('unlocks Pro on a purchase while the server is unreachable', async () => {
    const env = await openPaywall();
    env.fakeApi.state.network = 'offline';
    await subscribeMonthly();
    expect(await screen.findByText('Pro, monthly')).toBeOnTheScreen();
  });

  it.each([
    ['cancel', 'Purchase cancelled. Nothing was charged.'],
    ['fail', 'The store couldn’t finish that. Try again in a moment.'],
  ])('stays open with a toast on outcome %s', async (outcome, message) => {
    const env = await openPaywall();
    env.billing.state.outcome = outcome;
    await subscribeMonthly();
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', { name: 'Subscribe monthly', busy: false }),
    ).toBeEnabled();
  });

  it('unlocks Pro when a hanging purchase completes after the paywall was closed', async () => {
    const env = await openPaywall();
    env.billing.state.outcome = 'hang';
    await subscribeMonthly();
    await screen.findByRole('button', { name: 'Subscribe monthly', busy: true });
    await pressButton('Close');
    await screen.findByRole('button', { name: 'Get Pro' });
    env.billing.resumePendingCalls();
    expect(await screen.findByText('Pro, monthly')).toBeOnTheScreen();
  });

  it('offers only the trial when the store has no offers', async () => {
    await openPaywall({ scenario: 'no-subscriptions' });
    expect(await screen.findByText(/^Subscriptions aren’t available yet/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start 7-day free trial' })).toBeEnabled();
  });
});
