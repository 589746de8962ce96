import { expect, test, type Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { startOfWeek } from 'date-fns/startOfWeek';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

import { getVisibleText, openScenario, openTab, pressButton } from './app';

const MIN_LEAD_DAYS = 28;
const WEDNESDAY = 3;

/** Against the real server, a scenario starts on the latest Wednesday. */
async function readToday(page: Page): Promise<Date> {
  const timeZone = await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone);
  return startOfWeek(toZonedTime(Date.now(), timeZone), { weekStartsOn: WEDNESDAY });
}

async function chooseRace(page: Page, distance: string, leadDayCount: number): Promise<void> {
  const today = await readToday(page);
  const raceDate = addDays(today, leadDayCount);
  await page.getByRole('radio', { name: distance, exact: true }).click();
  await pressButton(page, /^Race date/);
  // The calendar opens on the month of the earliest race date.
  const monthOffset = differenceInCalendarMonths(raceDate, addDays(today, MIN_LEAD_DAYS));
  for (let step = 0; step < Math.abs(monthOffset); step += 1) {
    await pressButton(page, monthOffset > 0 ? 'Next month' : 'Previous month');
  }
  await pressButton(page, format(raceDate, 'EEEE d MMMM yyyy'));
}

test('acceptance 1: a marathon 16 weeks out has 16 weeks, 3 of taper, and rises by at most 10 %', async ({
  page,
}) => {
  await openScenario(page, 'setup-history');
  await pressButton(page, 'Set a race');
  await chooseRace(page, 'Marathon', 16 * 7);
  await pressButton(page, 'Save race');
  // The list is virtualized, so the viewport must hold every week.
  await page.setViewportSize({ width: 390, height: 2800 });
  await openTab(page, 'Plan');

  const weekHeaders = page.getByRole('button', { name: /^Week \d+/ });
  await expect(weekHeaders).toHaveCount(16);
  const weekTexts = await weekHeaders.allInnerTexts();
  const taperWeekNumbers = weekTexts.flatMap((text, index) =>
    text.includes('Taper') ? [index + 1] : [],
  );
  expect(taperWeekNumbers).toEqual([14, 15, 16]);

  // Weeks are displayed to the nearest km, so each may be 0.5 km from its stored distance.
  const weeksKm = weekTexts.map((text) => Number(/(\d+)\skm/.exec(text)?.[1]));
  for (const [index, weekKm] of weeksKm.slice(1).entries()) {
    expect(weekKm - 0.5).toBeLessThanOrEqual((Number(weeksKm[index]) + 0.5) * 1.1);
  }
});

test('acceptance 2: a race 3 weeks away is refused with the lead-time message', async ({
  page,
}) => {
  await openScenario(page, 'setup-history');
  await pressButton(page, 'Set a race');
  await chooseRace(page, '10K', 21);
  await pressButton(page, 'Save race');

  const earliestDate = format(addDays(await readToday(page), MIN_LEAD_DAYS), 'd MMM yyyy');
  await expect(page.getByRole('alert')).toHaveText(
    `A plan needs at least 4 weeks. The earliest race date is ${earliestDate}.`,
  );
  await expect(page.getByRole('radio', { name: '10K' })).toBeChecked();

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await expect(getVisibleText(page, 'Set a race to get a plan.')).toBeVisible();
});

test('a free runner sees the projection of the saved race on the paywall', async ({ page }) => {
  await openScenario(page, 'runs-history');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Set a race/);
  await chooseRace(page, 'Half marathon', 12 * 7);
  await pressButton(page, 'Save race');
  await expect(getVisibleText(page, 'Your 12 weeks to the half marathon are ready.')).toBeVisible();
  await expect(getVisibleText(page, 'Longest run')).toBeVisible();
});
