import { expect } from '@playwright/test';

import { test } from './fixtures';
import { chooseDate, chooseTerm, enterInvoice, expectText, getButton, getText } from './steps';

test('check 7, instalment schedule: splits A$1,000.01 over 90 days', async ({
  page,
  createSignedInBusiness,
}) => {
  await createSignedInBusiness({ balanceCents: 500_000 });
  await page.goto('/');

  await enterInvoice(page, { amount: '1,000.01' });
  await chooseTerm(page, 90);

  await expectText(page, 'Includes the A$15.00 fee');
  await expect(getText(page, /^A\$3\d\d\.\d\d$/)).toHaveText(['A$348.33', 'A$333.33', 'A$333.35']);
});

test('check 8, debit dates: moves a Saturday to the following Monday', async ({
  page,
  createSignedInBusiness,
}) => {
  const client = await createSignedInBusiness({ balanceCents: 500_000 });
  await page.goto('/');
  await enterInvoice(page, { amount: '300' });

  await chooseDate(page, 'Sat 16 Jan 2027');
  await expectText(page, "Sat 16 Jan isn't a business day, so we moved it to Mon 18 Jan");
  await getButton(page, 'Confirm A$300.00 payment').click();

  await expect(getButton(page, 'Edit date')).toBeVisible();
  const { items } = await client.callApi('GET', '/payments');
  expect(items).toMatchObject([{ state: 'scheduled', firstDate: '2027-01-18' }]);
});

test('check 9, pay early: takes three taps and lowers the balance', async ({
  page,
  createSignedInBusiness,
}) => {
  const client = await createSignedInBusiness({ balanceCents: 500_000 });
  const plan = await client.createPayment({ amountCents: 300_000, termDays: 90 });
  await page.goto('/');
  await expectText(page, 'A$3,955.00');

  await getButton(page, /Kestrel Roasters.*2 of 3/).click();
  await getButton(page, 'Pay now').click();
  await getButton(page, 'Pay A$1,000.00 now').click();

  await expectText(page, 'Instalment paid early');
  const { instalments } = await client.callApi('GET', `/payments/${plan.id}`);
  expect(instalments[1]).toMatchObject({ state: 'paid', paidEarly: true });
  expect(await client.callApi('GET', '/wallet')).toMatchObject({ balanceCents: 295_500 });
});

test('check 10, failed debit: fails, notifies and offers Retry', async ({
  page,
  backend,
  createSignedInBusiness,
}) => {
  const client = await createSignedInBusiness({ balanceCents: 10_000 });
  await client.createPayment({ amountCents: 30_000, firstDate: '2027-01-14' });

  await backend.setClock('2027-01-14T06:00:00+11:00');

  const { items } = await client.callApi('GET', '/notifications');
  const failure = items.find((notification) => notification.kind === 'debit_failed');
  await page.goto('/');
  await getButton(page, /^Inbox/).click();
  await page.getByRole('button', { name: failure.title }).filter({ hasText: failure.body }).click();
  await expectText(page, /^Failed$/);
  await expect(getButton(page, 'Retry')).toBeEnabled();
});
