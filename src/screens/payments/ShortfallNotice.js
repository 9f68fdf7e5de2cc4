import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../components/Notice';
import { useSession } from '../../hooks/useSession';
import { formatCalendarDate } from '../../utils/calendarDate';
import { formatMoney } from '../../utils/money';

/** Warns that the wallet will not cover a debit on `date`. Null without a shortfall. */
export function ShortfallNotice({ shortfallCents, date, isDebitImmediate }) {
  const navigation = useNavigation();
  const { canMoveMoney } = useSession();
  if (shortfallCents <= 0) {
    return null;
  }

  const amount = formatMoney(shortfallCents);
  return (
    <Notice
      tone="warning"
      title={`Your wallet ${isDebitImmediate ? 'is' : 'will be'} ${amount} short.`}
      message={
        isDebitImmediate
          ? 'The debit would fail today. Add funds or choose a later date.'
          : `Add funds before ${formatCalendarDate(date)}, or the debit will fail.`
      }
      actionLabel={canMoveMoney ? 'Add funds' : undefined}
      onAction={() => navigation.navigate('AddFunds', { amountCents: shortfallCents })}
    />
  );
}
