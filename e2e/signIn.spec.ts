import { expect, test } from '@playwright/test';

import { getVisibleText, openApp, pressButton, readSignInCode } from './app';
import { connectHealth, createEmail, requestCode, saveHalfMarathon } from './onboarding';

test('a new runner goes from Welcome through onboarding and the trial to Today', async ({
  page,
}) => {
  const email = createEmail();
  await requestCode(page, email);
  await page.getByLabel('6-digit code').fill(await readSignInCode(email));

  await page.getByLabel('Body weight').fill('70,5');
  const userUpdate = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await pressButton(page, 'Continue');
  expect(await (await userUpdate).json()).toMatchObject({ user: { email, weightKg: 70.5 } });

  await connectHealth(page);
  await saveHalfMarathon(page);

  await expect(
    getVisibleText(page, /^Your \d+ weeks to the half marathon are ready/),
  ).toBeVisible();
  await pressButton(page, 'Start 7-day free trial');
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();

  await page.reload();
  await pressButton(page, 'Settings');
  await expect(getVisibleText(page, 'Pro trial')).toBeVisible();
});

test('an address and a code typed with spaces and capitals sign in, in Turkish', async ({
  page,
}) => {
  const email = createEmail();
  await openApp(page);
  await pressButton(page, 'Türkçe');
  await pressButton(page, 'E-posta ile devam et');
  await page.getByLabel('E-posta', { exact: true }).fill(` ${email.toUpperCase()} `);
  await pressButton(page, 'Kodu gönder');
  await expect(getVisibleText(page, `${email} adresine`)).toBeVisible();

  const code = await readSignInCode(email);
  await page.getByLabel('6 haneli kod').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(getVisibleText(page, 'Önce seni biraz tanıyalım')).toBeVisible();
});

test('Sign in with Apple leads to onboarding', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Sign in with Apple');
  await expect(page.getByLabel('Body weight')).toBeVisible();
});

test('a wrong code gets a message at the field and stays typed', async ({ page }) => {
  const email = createEmail();
  await requestCode(page, email);
  const wrongCode = (await readSignInCode(email)) === '000000' ? '111111' : '000000';
  await page.getByLabel('6-digit code').fill(wrongCode);

  await expect(getVisibleText(page, /^That code isn’t right/)).toBeVisible();
  await expect(page.getByLabel('6-digit code')).toHaveValue(wrongCode);
});

test('a second code within the resend delay is refused with the time to wait', async ({ page }) => {
  const email = createEmail();
  await requestCode(page, email);
  await page.reload();
  await pressButton(page, 'Continue with e-mail');
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await pressButton(page, 'Send code');

  await expect(getVisibleText(page, 'Too many tries. Try again in 1 min.')).toBeVisible();
});
