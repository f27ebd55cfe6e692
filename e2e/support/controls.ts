import { expect, type Page } from '@playwright/test';

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function press(page: Page, name: string | RegExp) {
  return button(page, name).click();
}

export function fill(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).fill(text);
}

export function sees(page: Page, text: string | RegExp) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}
