import { expect } from '@playwright/test';

import { test } from './fixtures';
import { expectText, getButton, getField, getText } from './steps';

test('check 3, card top-up: is pending, then adds to the balance and the week', async ({
  page,
  backend,
  createSignedInBusiness,
}) => {
  await createSignedInBusiness({ balanceCents: 50_000 });
  await backend.callControl('POST', '/processor/behaviour', { delivery: 'held' });
  await page.goto('/');

  await getButton(page, 'Add funds').click();
  await getField(page, 'Amount').fill('200');
  await getButton(page, 'Add A$200.00').click();
  await getButton(page, 'Pay with Visa').click();
  await getButton(page, 'Done').click();

  await expectText(page, 'A$200.00 pending');
  await expect.poll(() => backend.callControl('GET', '/processor/charges')).toHaveLength(1);
  await backend.callControl('POST', '/processor/release');
  await expectText(page, 'A$700.00');
  await expect(getButton(page, 'This week, +A$200.00')).toBeVisible();
  await expect(getText(page, 'A$200.00 pending')).toHaveCount(0);
});

test('check 4, low-balance alert: pushes once within 24 hours', async ({
  page,
  backend,
  createSignedInBusiness,
}) => {
  const client = await createSignedInBusiness({ balanceCents: 120_000 });
  const registration = page.waitForResponse(
    (response) => response.url().endsWith('/me/push-token') && response.ok(),
  );
  await page.goto('/');
  const { pushToken } = (await registration).request().postDataJSON();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Low-balance alert/).click();
  await page.getByRole('textbox').fill('1000');
  await getButton(page, /^Save/).click();
  await expectText(page, 'Below A$1,000');

  await client.createPayment({ amountCents: 30_000 });
  await expect(getButton(page, /^Simulated push/)).toBeVisible();
  await client.createPayment({ amountCents: 10_000, firstDate: '2027-01-14' });
  await backend.setClock('2027-01-14T09:55:00+11:00');

  expect(await client.callApi('GET', '/wallet')).toMatchObject({ balanceCents: 80_000 });
  const pushes = await backend.callControl('GET', `/pushes?token=${pushToken}`);
  expect(pushes.filter((push) => push.data.kind === 'low_balance')).toHaveLength(1);
});

test('check 5, auto refill: charges once and settles at A$2,400', async ({
  page,
  backend,
  createSignedInBusiness,
}) => {
  const client = await createSignedInBusiness({ balanceCents: 100_000 });
  const card = await client.callApi('POST', '/cards', { paymentToken: 'fake_visa' });
  await client.callApi('PUT', '/wallet/auto-refill', {
    autoRefillOn: true,
    refillTriggerCents: 50_000,
    refillAmountCents: 200_000,
    refillCardId: card.id,
  });
  await page.goto('/');
  await expectText(page, 'A$1,000.00');

  await client.createPayment({ amountCents: 60_000 });

  await expectText(page, 'A$2,400.00');
  const charges = await backend.callControl('GET', '/processor/charges');
  expect(charges.map((charge) => charge.amountCents)).toEqual([200_000]);
});
