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
