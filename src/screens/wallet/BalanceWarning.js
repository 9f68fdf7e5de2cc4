import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../components/Notice';
import { formatCalendarDate } from '../../utils/calendarDate';
import { formatMoney, formatRoundMoney } from '../../utils/money';

function describeShortfall({ shortfallCents, supplierName, date }) {
  return `You will be ${formatMoney(shortfallCents)} short for ${supplierName} on ${formatCalendarDate(date)}.`;
}

/** One banner for a low balance, a forecast shortfall, or both. */
export function BalanceWarning({ wallet }) {
  const navigation = useNavigation();
  const { shortfall } = wallet.forecast;
  const isLow = wallet.balanceCents < wallet.lowThresholdCents;
  if (!isLow && !shortfall) {
    return null;
  }

  return (
    <Notice
      tone="warning"
      title={isLow ? 'Your balance is low.' : "A payment isn't covered."}
      message={
        shortfall
          ? describeShortfall(shortfall)
          : `It is below your ${formatRoundMoney(wallet.lowThresholdCents)} alert.`
      }
      actionLabel={shortfall ? `Add ${formatMoney(shortfall.shortfallCents)}` : 'Add funds'}
      onAction={() => navigation.navigate('AddFunds', { amountCents: shortfall?.shortfallCents })}
    />
  );
}
