import { expect } from '@playwright/test';

import { OWNER_EMAIL } from './backend';
import { test } from './fixtures';
import {
  EXTRACTION_TIMEOUT_MS,
  chooseDate,
  chooseInvoiceFile,
  chooseTerm,
  expectText,
  getButton,
  getField,
  signInWithCode,
} from './steps';

const extractionWait = { timeout: EXTRACTION_TIMEOUT_MS };

test('check 6, invoice review: prefills from a photo and refuses a 5-digit BSB', async ({
  page,
  createSignedInBusiness,
}) => {
  await createSignedInBusiness({ balanceCents: 500_000 });
  await page.goto('/');

  await chooseInvoiceFile(page, 'Take a photo', 'photo-invoice.jpg');
  await expect(getField(page, 'BSB')).toHaveValue('082-264', extractionWait);
  await expect(getField(page, 'Account number')).toHaveValue('030708727');
  await expect(getField(page, 'Amount')).toHaveValue(/850\.72$/);
  await getField(page, 'BSB').fill('08226');
  await getField(page, 'BSB').blur();

  await expectText(page, 'Fix the BSB to continue');
  await expect(getButton(page, 'Continue')).toBeDisabled();
});

test('an offline review gains the extracted values and their warnings before Confirm', async ({
  page,
  context,
  createSignedInBusiness,
}) => {
  const client = await createSignedInBusiness({ balanceCents: 500_000 });
  await client.createInvoice({
    supplierAbn: '12590990940',
    invoiceNumber: 'INV-55015',
    amountCents: 80_101,
  });
  await page.goto('/');
  await expectText(page, 'A$5,000.00');
  await context.setOffline(true);
  await chooseInvoiceFile(page, /^Upload a file/, 'text-invoice.pdf');
  await getField(page, 'Supplier').fill('The catering people');
  await getField(page, 'Invoice number').fill('inv 55015');
  await getField(page, 'BSB').fill('032 256');
  await getField(page, 'Account number').fill('7135 7802');
  await getField(page, 'Amount').fill('130');
  await getButton(page, 'Continue').click();
  await expectText(page, 'Your invoice is saved.');

  await context.setOffline(false);

  await expect(getButton(page, /^Confirm.*A\$130\.00/)).toBeEnabled(extractionWait);
  await expectText(page, 'This may be a duplicate.');
  await expectText(page, /^inv 55015 · due /);
});

test('main path: sign in, upload an invoice, put it on a plan, pay an instalment early', async ({
  page,
  backend,
}) => {
  await backend.createBusiness({ name: 'Harbour Lane Cafe', balanceCents: 500_000 });
  await backend.createBusiness({ name: 'Ridgeline Builders', balanceCents: 0 });

  await test.step('sign in and choose a business', async () => {
    await signInWithCode(page, backend, OWNER_EMAIL);
    await getButton(page, /^Harbour Lane Cafe/).click();
    await expectText(page, 'A$5,000.00');
  });

  await test.step('upload and review the invoice', async () => {
    await chooseInvoiceFile(page, /^Upload a file/, 'text-invoice.pdf');
    await expect(getField(page, 'Amount')).toHaveValue(/801\.01$/, extractionWait);
    await getButton(page, 'Continue').click();
  });

  await test.step('confirm a 60-day plan that starts tomorrow', async () => {
    await chooseTerm(page, 60);
    await chooseDate(page, 'Thu 14 Jan 2027');
    await getButton(page, 'Confirm 2 instalments').click();
    await expect(getButton(page, 'Edit date')).toBeVisible();
  });

  await test.step('the scheduled run debits the wallet and the bank pays the supplier', async () => {
    await backend.setClock('2027-01-14T06:00:00+11:00');
    await expectText(page, '1 of 2 paid');
    expect(await backend.callControl('GET', '/bank/transfers')).toMatchObject([
      { bsb: '032256', accountNumber: '71357802', reference: 'INV-55015', amountCents: 80_101 },
    ]);
  });

  await test.step('pay the second instalment early', async () => {
    await getButton(page, 'Back').click();
    await page.getByRole('tab', { name: 'Instalments' }).click();
    await getButton(page, /Mon 15 Feb/).click();
    await getButton(page, 'Pay now').click();
    // 5,000.00 less the invoice's 801.01 and its 0.75% fee of 6.01.
    await expectText(page, 'A$4,192.98');
    await getButton(page, 'Pay A$400.51 now').click();
    await getButton(page, 'Done').click();
  });

  await test.step('the wallet shows the new balance without a refresh', async () => {
    await getButton(page, 'Back').click();
    await page.getByRole('tab', { name: 'Wallet' }).click();
    await expectText(page, 'A$4,192.98');
  });
});
