import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { formatCalendarDate } from '../../utils/calendarDate';
import { formatMoney } from '../../utils/money';

const STATE_TILES = {
  paid: { icon: 'checkmark', tone: 'success' },
  failed: { icon: 'close', tone: 'danger' },
};

/** One instalment of a saved or quoted schedule. */
export function ScheduleRow({ instalment, caption, isHighlighted, onPress }) {
  const tile = STATE_TILES[instalment.state] ?? {
    text: String(instalment.seq),
    tone: isHighlighted ? 'primary' : 'neutral',
  };
  return (
    <ListRow
      leading={<IconTile {...tile} size={36} />}
      title={formatCalendarDate(instalment.dueDate)}
      subtitle={caption}
      value={formatMoney(instalment.amountCents)}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}
