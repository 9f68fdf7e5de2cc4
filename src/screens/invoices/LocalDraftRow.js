import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isAwaitingSync } from '../../stores/invoiceDraftStore';
import { describeUnnamedInvoice } from '../../utils/invoiceSummary';
import { formatMoney } from '../../utils/money';

function describeProgress(draft, isOnline) {
  if (draft.failure?.isPermanent) {
    return { subtitle: draft.failure.message, label: 'Not sent', tone: 'danger' };
  }
  if (!isAwaitingSync(draft)) {
    return { subtitle: 'Saved on this phone', label: 'Unfinished', tone: 'neutral' };
  }
  if (!isOnline) {
    return { subtitle: "Uploads when you're online", label: 'Waiting', tone: 'neutral' };
  }
  return draft.failure
    ? { subtitle: "We'll try again shortly", label: 'Waiting', tone: 'neutral' }
    : { subtitle: 'Saved on this phone', label: 'Uploading', tone: 'primary' };
}

/** A row for an invoice that the server has not received. */
export function LocalDraftRow({ draft, onPress }) {
  const { subtitle, label, tone } = describeProgress(draft, useIsOnline());
  const { title, icon } = describeUnnamedInvoice(draft);
  return (
    <ListRow
      leading={<IconTile icon={icon} tone="neutral" />}
      title={draft.edits.supplierName?.trim() || title}
      subtitle={subtitle}
      value={draft.reviewedFields ? formatMoney(draft.reviewedFields.amountCents) : undefined}
      badge={<Badge label={label} tone={tone} />}
      onPress={onPress}
    />
  );
}
