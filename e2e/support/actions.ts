import type {Page} from '@playwright/test';

export async function pressButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('button', {name, exact: true}).first().click();
}

/** The last match is the topmost screen's or dialog's button when several have the same name. */
export async function pressLastButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('button', {name, exact: true}).last().click();
}
