import { describeAutoRefill, describeLowBalanceAlert, isCardExpired } from './walletSummaries';

test.each([
  ['2027-01-31', false],
  ['2027-02-01', true],
])('on %s, reports a card that expires 01/27 as expired: %s', (currentDate, expected) => {
  expect(isCardExpired({ expiry: '01/27' }, currentDate)).toBe(expected);
});

test('summarises auto refill', () => {
  const wallet = { autoRefillOn: true, refillAmountCents: 1000000, refillTriggerCents: 200000 };

  expect(describeAutoRefill(wallet)).toBe('Adds A$10,000 below A$2,000');
});

test.each([
  [500000, true, 'Below A$5,000 · push and email'],
  [500000, false, 'Below A$5,000 · in the app only'],
  [0, true, 'Off'],
])('summarises an alert at %i cents with channels %s', (lowThresholdCents, isOn, expected) => {
  const wallet = { lowThresholdCents, lowAlertPush: isOn, lowAlertEmail: isOn };

  expect(describeLowBalanceAlert(wallet)).toBe(expected);
});
