import { expect, type Locator, type Page } from '@playwright/test';

const LAUNCH_TIMEOUT_MS = 60_000;

interface ScenarioOptions {
  language?: 'en' | 'tr';
  unit?: 'km' | 'mi';
  /** `server` signs in on the real server; `memory` keeps the scenario's fixed date. */
  api?: 'server' | 'memory';
}

/** Opens the preview at `path` and waits for its first screen. */
export async function openApp(page: Page, path = '/'): Promise<void> {
  // A running dev server would otherwise reload the page when a file changes.
  await page.routeWebSocket(/localhost/, () => undefined);
  await page.goto(path);
  await expect(page.getByRole('button').first()).toBeVisible({ timeout: LAUNCH_TIMEOUT_MS });
}

export async function openScenario(
  page: Page,
  scenario: string,
  { language = 'en', unit = 'km', api = 'server' }: ScenarioOptions = {},
): Promise<void> {
  await openApp(page, `/?${new URLSearchParams({ scenario, language, unit, api })}`);
}

/** Finds text on the current screen; screens lower in the stack stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Presses each of `labels` in the dev menu, such as `+1 d`, `Run 9.2 km` or `offline`. */
export async function runDevActions(page: Page, ...labels: string[]): Promise<void> {
  await page.keyboard.press('F2');
  for (const name of [...labels, 'Close dev menu']) {
    await page.getByRole('button', { name, exact: true }).click();
  }
}

export async function readSignInCode(email: string): Promise<string> {
  const query = new URLSearchParams({ to: email });
  const response = await fetch(`${process.env.API_URL}/dev/inbox/latest?${query}`);
  return ((await response.json()) as { code: string }).code;
}
