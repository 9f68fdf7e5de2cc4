import { useNavigation } from '@react-navigation/native';

import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { ListRow } from '../../components/ListRow';
import { formatDayLabel } from '../../utils/calendarDate';
import { formatMoney } from '../../utils/money';
import { WalletSection } from './WalletSection';

export function NextInstalmentsSection({ query, currentDate }) {
  const navigation = useNavigation();

  function renderRow({
    id,
    paymentId,
    supplierName,
    dueDate,
    seq,
    instalmentCount,
    amountCents,
    state,
  }) {
    return (
      <ListRow
        key={id}
        leading={<InitialsAvatar name={supplierName} />}
        title={supplierName}
        subtitle={`${formatDayLabel(dueDate, currentDate)} · ${seq} of ${instalmentCount}`}
        value={formatMoney(amountCents)}
        badge={state === 'failed' && <Badge tone="danger" label="Failed" />}
        onPress={() => navigation.navigate('InstalmentDetail', { paymentId, instalmentId: id })}
      />
    );
  }

  return (
    <WalletSection
      title="Next instalments"
      query={query}
      renderRow={renderRow}
      onSeeAll={() => navigation.navigate('Instalments')}
      emptyRow={
        <ListRow
          leading={<IconTile icon="calendar-outline" tone="neutral" />}
          title="No instalments due"
          subtitle="Spread an invoice over up to 120 days."
        />
      }
    />
  );
}
