import { StyleSheet } from 'react-native';

import { InitialsAvatar } from '../../components/InitialsAvatar';
import { ListRow } from '../../components/ListRow';
import { formatCalendarDate } from '../../utils/calendarDate';
import { formatMoney } from '../../utils/money';

/** Names the invoice that a form is about. */
export function SupplierRow({ supplierName, invoiceNumber, dueDate, amountCents }) {
  const dueText = dueDate ? ` · due ${formatCalendarDate(dueDate, 'short')}` : '';
  return (
    <ListRow
      leading={<InitialsAvatar name={supplierName} />}
      title={supplierName}
      subtitle={invoiceNumber + dueText}
      value={formatMoney(amountCents)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingVertical: 0, marginBottom: 2 },
});
