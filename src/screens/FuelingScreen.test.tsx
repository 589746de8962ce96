import { pressButton, pressControl } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

async function expectText(text: string | RegExp) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

it('requires a gutScore', async () => {
  await renderApp({ scenario: 'fueling-prompt' });
  await pressButton('Log my fuel');
  await pressButton('Save');
  await expectText('Choose how your stomach felt, from 1 to 5.');
});

it('saves a log from the prompt on Today', async () => {
  await renderApp({ scenario: 'fueling-prompt' });
  await pressButton('Log my fuel');
  await pressControl('radio', /^5 of 5/);
  await pressButton('Save');

  await expectText('Fuel log saved.');
  expect(screen.queryByText('Log my fuel')).toBeNull();
});

async function openUpsetLog() {
  await renderApp({ scenario: 'fueling-upset' });
  await pressControl('tab', 'Fueling');
  await pressControl('tab', 'Practice log');
  await expectText('Ease back next time');

  await pressButton(/2 of 5 · Upset/);
}

it('saves an edited log', async () => {
  await openUpsetLog();
  await pressControl('radio', /^3 of 5/);
  await pressButton('Save');
  await expectText('Nearly there');
});

it('deletes a log after confirmation', async () => {
  await openUpsetLog();
  await pressButton('Delete log');
  await pressButton('Delete');
  await expectText(/more comfortable long runs? unlocks? 90 g\/h/);
});

async function openFuelSettings() {
  await renderApp({ scenario: 'fueling-caffeine' });
  await pressControl('tab', 'Fueling');
  await pressButton(/^Gel, weather and caffeine/);
}

it('rejects an out-of-range gel at its field', async () => {
  await openFuelSettings();
  fireEvent.changeText(screen.getByLabelText('Carbs in one gel'), '250');
  await pressButton('Save');
  await expectText('Enter an amount between 15 and 60 g.');
});

it('rebuilds the race plan from changed settings', async () => {
  await openFuelSettings();
  fireEvent.changeText(screen.getByLabelText('Carbs in one gel'), '40');
  await pressControl('radio', 'Hot');
  await pressButton('Save');

  await expectText('Pack 6 gels, 6 salt tabs and 200 mg caffeine');
  await expectText('800 ml/h');
});

it('tells a 5K runner that neither gels nor loading are needed', async () => {
  await renderApp({ scenario: 'fueling-5k' });
  await pressControl('tab', 'Fueling');
  await expectText('No gels needed');
  await expectText(/little time to act/);
  await pressControl('tab', 'Carb-load');
  await expectText('Loading not needed');
});

it('tells a 5K runner on the practice log that no fuel is needed, without a rate', async () => {
  await renderApp({ scenario: 'fueling-5k' });
  await pressControl('tab', 'Fueling');
  await pressControl('tab', 'Practice log');
  expect(screen.queryByText('Your race-day carbs')).toBeNull();
  await expectText('No fuel needed in the race');
});

it('asks for a missing weight, then shows the carb-load with Turkish foods', async () => {
  await renderApp({ scenario: 'fueling-no-weight', language: 'tr' });
  await pressControl('tab', 'Beslenme');
  await pressControl('tab', 'Yükleme');
  await pressButton('Kilomu ekle');
  fireEvent.changeText(screen.getByDisplayValue(''), '62,5');
  await pressButton('Kaydet');
  await expectText('500 g');
  await expectText('1 simit');
});

it('links Today to the race plan on race day', async () => {
  await renderApp({ scenario: 'today-race-day' });
  await pressButton(/^Your race fuel plan/);
  await expectText('Your stops');
});
