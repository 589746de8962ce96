import { expect, test, type Request } from '@playwright/test';

import {
  getVisibleText,
  openScenario,
  openTab,
  pressButton,
  readSignInCode,
  runDevActions,
} from './app';
import { connectHealth, createEmail, requestCode, saveHalfMarathon } from './onboarding';

const ALLOWED_BODY_FIELDS = [
  'email',
  'code',
  'locale',
  'unit',
  'weightKg',
  'caffeineOk',
  'receipt',
];

test('acceptance 10: Fueling leads a free runner to the paywall, and Runs and Progress work', async ({
  page,
}) => {
  await openScenario(page, 'trial-eligible');
  await openTab(page, 'Fueling');
  await expect(page.getByRole('button', { name: 'Start 7-day free trial' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /Monthly/ })).toBeVisible();
  await pressButton(page, 'Close');

  await openTab(page, 'Runs');
  await pressButton(page, /Saturday.*\d km/);
  await expect(getVisibleText(page, /^Splits$/i)).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Progress');
  await expect(getVisibleText(page, /Personal bests/i)).toBeVisible();
});

test('acceptance 11: Plan and coach notes work offline on a cached Pro entitlement', async ({
  page,
}) => {
  await openScenario(page, 'week-7');
  await page.context().setOffline(true);
  const failedRequest = page.waitForEvent('requestfailed', (request) =>
    /\/me$/.test(request.url()),
  );
  await runDevActions(page, 'Relaunch app');
  await failedRequest;

  await openTab(page, 'Plan');
  await expect(getVisibleText(page, /Week 7/i)).toBeVisible();
  await openTab(page, 'Runs');
  await pressButton(page, /Saturday.*\d km/);
  await expect(getVisibleText(page, 'One thing to try')).toBeVisible();
});

test('a journey from sign-in to an offline deletion sends no run, sleep or heart data', async ({
  baseURL,
  page,
}) => {
  const requests: Request[] = [];
  page.on('request', (request) => {
    const isAsset = request.method() === 'GET' && request.url().startsWith(`${baseURL}/`);
    if (!isAsset) requests.push(request);
  });

  const email = createEmail();
  await requestCode(page, email);
  await page.getByLabel('6-digit code').fill(await readSignInCode(email));
  await page.getByLabel('Body weight').fill('64');
  await pressButton(page, 'Continue');
  await connectHealth(page);
  await saveHalfMarathon(page);
  await page.getByRole('radio', { name: /Monthly/ }).click();
  const purchaseResponse = page.waitForResponse(/\/me\/purchases$/);
  await pressButton(page, 'Subscribe monthly');
  const authorization = await (await purchaseResponse).request().headerValue('authorization');
  await expect(getVisibleText(page, 'Good to go')).toBeVisible();
  await openTab(page, 'Plan');
  await openTab(page, 'Today');

  await runDevActions(page, 'offline');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await expect(getVisibleText(page, /doesn’t cancel your subscription/)).toBeVisible();
  await pressButton(page, 'Delete everything');
  await expect(getVisibleText(page, 'Account deletion is pending')).toBeVisible();
  const headers = { Authorization: authorization ?? '' };
  expect((await fetch(`${process.env.API_URL}/me`, { headers })).status).toBe(200);

  // A reload is a new launch, and puts the network back online.
  await page.reload();
  await expect(getVisibleText(page, 'Your account is deleted')).toBeVisible();
  expect((await fetch(`${process.env.API_URL}/me`, { headers })).status).toBe(401);

  const routes = requests.map(
    (request) => `${request.method()} ${request.url().replace(`${process.env.API_URL}`, '')}`,
  );
  expect([...new Set(routes)].sort()).toEqual([
    'DELETE /me',
    'GET /me',
    'PATCH /me',
    'POST /auth/email/request',
    'POST /auth/email/verify',
    'POST /me/purchases',
  ]);
  const fields = requests.flatMap((request) => Object.keys(request.postDataJSON() ?? {}));
  expect(fields.filter((field) => !ALLOWED_BODY_FIELDS.includes(field))).toEqual([]);
});
