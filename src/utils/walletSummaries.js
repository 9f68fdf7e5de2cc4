import { formatRoundMoney } from './money';

export function describeCard(card) {
  return `${card.brand} ending ${card.last4}`;
}

/** A card is valid through the last day of its `MM/YY` month. */
export function isCardExpired(card, currentDate) {
  const [month, year] = card.expiry.split('/');
  return `20${year}-${month}` < currentDate.slice(0, 7);
}

export function describeCardExpiry(card, currentDate) {
  return `${isCardExpired(card, currentDate) ? 'Expired' : 'Expires'} ${card.expiry}`;
}

export function describeAutoRefill({ autoRefillOn, refillAmountCents, refillTriggerCents }) {
  return autoRefillOn
    ? `Adds ${formatRoundMoney(refillAmountCents)} below ${formatRoundMoney(refillTriggerCents)}`
    : 'Off';
}

/** Returns 'push', 'email', 'push and email', or '' when neither is on. */
export function describeAlertChannels({ lowAlertPush, lowAlertEmail }) {
  return [lowAlertPush && 'push', lowAlertEmail && 'email'].filter(Boolean).join(' and ');
}

export function describeLowBalanceAlert(wallet) {
  if (wallet.lowThresholdCents === 0) {
    return 'Off';
  }
  const channels = describeAlertChannels(wallet) || 'in the app only';
  return `Below ${formatRoundMoney(wallet.lowThresholdCents)} · ${channels}`;
}
