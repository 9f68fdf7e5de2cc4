import { useNavigation } from '@react-navigation/native';

import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { ListRow } from '../../components/ListRow';
import { formatMoney, formatSignedMoney } from '../../utils/money';
import { formatTimeOfDay } from '../../utils/timestamp';

const TYPE_ICONS = {
  topup_card: 'card-outline',
  topup_bank: 'business-outline',
  refill: 'sync-outline',
  fee: 'pricetag-outline',
  reversal: 'arrow-undo-outline',
  withdrawal: 'arrow-up-outline',
};

const STATUS_BADGES = {
  pending: { label: 'Pending', tone: 'warning' },
  failed: { label: 'Failed', tone: 'danger' },
};

function EntryIcon({ entry, isCredited }) {
  const icon = TYPE_ICONS[entry.type];
  return icon ? (
    <IconTile icon={icon} tone={isCredited ? 'success' : 'neutral'} />
  ) : (
    <InitialsAvatar name={entry.payeeName} />
  );
}

function describeEntry(entry) {
  if (entry.paymentId) {
    return entry.description;
  }
  return entry.failureReason ?? formatTimeOfDay(entry.settledAt ?? entry.createdAt);
}

/** Shows the running balance, or with `dayLabel` the day instead, for a list with no day headings. */
export function LedgerEntryRow({ entry, dayLabel }) {
  const navigation = useNavigation();
  const { amountCents, balanceAfterCents, paymentId, status } = entry;
  const isSettled = status === 'settled';
  const isCredited = isSettled && amountCents > 0;
  const settledColor = isCredited ? 'success' : 'text';

  return (
    <ListRow
      leading={<EntryIcon entry={entry} isCredited={isCredited} />}
      title={paymentId ? entry.payeeName : entry.description}
      subtitle={[dayLabel, describeEntry(entry)].filter(Boolean).join(' · ')}
      value={formatSignedMoney(amountCents)}
      valueColor={isSettled ? settledColor : 'textSecondary'}
      valueCaption={isSettled && !dayLabel && `Bal. ${formatMoney(balanceAfterCents)}`}
      badge={!isSettled && <Badge {...STATUS_BADGES[status]} />}
      onPress={paymentId && (() => navigation.navigate('PaymentDetail', { paymentId }))}
    />
  );
}
