import path from 'node:path';
import { expect } from '@playwright/test';

import { SERVER_DIRECTORY } from './devServer';

export const EXTRACTION_TIMEOUT_MS = 90_000;

/** Screens below the current one stay in the page, so every lookup keeps only what is visible. */
export const getText = (page, text) => page.getByText(text).filter({ visible: true });
export const getButton = (page, name) => page.getByRole('button', { name, exact: true });
export const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

export async function expectText(page, text) {
  await expect(getText(page, text).first()).toBeVisible();
}

export async function signInWithCode(page, backend, email) {
  await page.goto('/');
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Email me a code').click();
  await getField(page, '6-digit code').fill(await backend.readSignInCode(email));
}

export async function chooseInvoiceFile(page, buttonName, fixtureName) {
  await getButton(page, 'Pay invoice').click();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  const fixturePath = path.join(SERVER_DIRECTORY, 'internal/extraction/testdata', fixtureName);
  await (await chooser).setFiles(fixturePath);
}

export async function enterInvoice(page, { amount }) {
  await getButton(page, 'Pay invoice').click();
  await getButton(page, /^Enter the details/).click();
  await getField(page, 'Supplier').fill('Coolabah Dairy');
  await getField(page, 'Invoice number').fill('CD-10877');
  await getField(page, 'BSB').fill('062-184');
  await getField(page, 'Account number').fill('10458832');
  await getField(page, 'Amount').fill(amount);
  await getButton(page, 'Continue').click();
}

export async function chooseTerm(page, termDays) {
  await page.getByRole('tab', { name: 'Instalments' }).click();
  await page.getByRole('radio', { name: `${termDays} days` }).click();
}

export async function chooseDate(page, dateLabel) {
  await getButton(page, /Change/).click();
  await getButton(page, dateLabel).click();
  await getButton(page, 'Done').click();
}
