import type { Page } from '@playwright/test';

// Role locators skip the hidden screens lower in the stack, which can hold the same label.

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Opens the row of the Settings tab whose title is `title`. */
export async function openSetting(page: Page, title: string) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, new RegExp(`^${title}`));
}
