import { expect } from '@playwright/test';

import { backgroundApp, seedSession } from '../support/app';
import { test } from './fixtures';
import { enterInvoice, expectText, getButton, getText, signInWithCode } from './steps';

test('check 1, unknown account: says so and offers no sign-up form', async ({ page, backend }) => {
  await signInWithCode(page, backend, 'nobody@acceptance.test');

  await expectText(page, 'No account found. Sign up on the web');
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test("check 2, business switch: shows only B's balance and instalments", async ({
  page,
  backend,
}) => {
  const cafe = await backend.createBusiness({ name: 'Cafe A', balanceCents: 111_100 });
  const builder = await backend.createBusiness({ name: 'Builder B', balanceCents: 222_200 });
  const session = await backend.createSession();
  const plan = { amountCents: 60_000, termDays: 60, firstDate: '2027-01-20' };
  await backend.createClient(session, cafe).createPayment({ ...plan, supplierName: 'Roaster' });
  await backend.createClient(session, builder).createPayment({ ...plan, supplierName: 'Sawmill' });
  await seedSession(page, { ...session, businessId: cafe.id });
  await page.goto('/');
  await expectText(page, 'Roaster');

  await getButton(page, /^Switch business/).click();
  await getButton(page, /^Builder B/).click();

  await expectText(page, 'Sawmill');
  await expectText(page, 'A$2,222.00');
  await expect(page.getByText(/Roaster|A\$1,111\.00/)).toHaveCount(0);
});

test('check 11, offline: blocks Confirm and keeps the cached balance visible', async ({
  page,
  createSignedInBusiness,
}) => {
  const client = await createSignedInBusiness({ balanceCents: 500_000 });
  await page.goto('/');
  await expectText(page, 'A$5,000.00');
  await page.context().setOffline(true);

  await enterInvoice(page, { amount: '300' });
  await getButton(page, /^Confirm/).click();

  await expectText(page, /offline.*Nothing was sent/i);
  await expectText(page, 'A$5,000.00');
  await page.context().setOffline(false);
  await expectText(page, 'Total you pay');
  expect((await client.callApi('GET', '/payments')).items).toEqual([]);
});

test('check 12, biometric unlock: prompts before any content after 6 minutes away', async ({
  page,
  createSignedInBusiness,
}) => {
  await createSignedInBusiness({ balanceCents: 500_000 });
  const prompt = page.getByRole('dialog', { name: 'Simulated Face ID' });
  const recogniseButton = prompt.getByRole('button', { name: 'Recognise', exact: true });
  const lockSwitch = page.getByRole('switch', { name: /^Unlock with Face ID/ });
  await page.clock.install();
  await page.goto('/');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await lockSwitch.click();
  await recogniseButton.click();
  await expect(lockSwitch).toBeChecked();
  await page.getByRole('tab', { name: 'Wallet' }).click();
  await expectText(page, 'A$5,000.00');

  await backgroundApp(page, { minutes: 6 });

  await expect(prompt).toBeVisible();
  await expect(getText(page, 'A$5,000.00')).toHaveCount(0);
  await recogniseButton.click();
  await expectText(page, 'A$5,000.00');
});
