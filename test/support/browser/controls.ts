import type { Page } from '@playwright/test';

// Locators by role skip the screens that the navigator keeps hidden under the present one.

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export function getTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true });
}

export function getPanel(page: Page, name: string) {
  return page.getByRole('region', { name, exact: true });
}

/** A link's name includes its detail line, so `name` need only be a part of it. */
export function getLink(page: Page, name: string) {
  return page.getByRole('link', { name });
}

export async function goBack(page: Page, screenCount = 1) {
  for (let index = 0; index < screenCount; index++) await getButton(page, 'Back').click();
}
