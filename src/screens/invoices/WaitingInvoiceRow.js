import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { ListRow } from '../../components/ListRow';
import {
  describeUnnamedInvoice,
  describeWaitingInvoice,
  getWaitingBadge,
} from '../../utils/invoiceSummary';
import { formatMoney } from '../../utils/money';

export function WaitingInvoiceRow({ invoice, onPress }) {
  const { supplierName, amountCents } = invoice;
  const { title, icon } = describeUnnamedInvoice(invoice);
  return (
    <ListRow
      leading={
        supplierName ? (
          <InitialsAvatar name={supplierName} />
        ) : (
          <IconTile icon={icon} tone="neutral" />
        )
      }
      title={supplierName || title}
      subtitle={describeWaitingInvoice(invoice)}
      value={amountCents === null ? undefined : formatMoney(amountCents)}
      badge={<Badge {...getWaitingBadge(invoice)} />}
      onPress={onPress}
    />
  );
}
