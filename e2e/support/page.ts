import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

const AXE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

// Screens further down the stack stay in the page, hidden, so these look only at what shows.
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true });
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (page, words) =>
  page.getByText(words, { exact: true }).filter({ visible: true });

/** Opens a select field and picks one of its options. */
export async function choose(page, label, option) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('radio', { name: option }).click();
}

export async function expectAccessible(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
  // By default axe describes all that passes too.
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(serious).toEqual([]);
}

/** Reaches a control with the Tab key alone, and presses it with the space bar. */
export async function pressByKeyboard(control) {
  const { keyboard } = control.page();
  await expect(control).toBeEnabled();
  await expect(async () => {
    await keyboard.press('Tab');
    expect(await control.evaluate((element) => element.matches(':focus'))).toBe(true);
  }).toPass({ intervals: [0], timeout: 20_000 });
  await keyboard.press('Space');
}

/** Takes one side in the open comparison of a field that two people changed. */
export async function keepVersion(page, name) {
  await page.getByRole('radio', { name }).click();
  await button(page, 'Keep what I chose').click();
}

/** By the tab's title, since a phone shows the bell only above its tabs. */
export const expectUnread = (page, count) =>
  expect(page).toHaveTitle(count > 0 ? new RegExp(`^\\(${count}\\) `) : /^[^(]/);
