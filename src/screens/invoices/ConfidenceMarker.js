import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { INVOICE_FIELDS } from '../../utils/invoiceReview';

const MARKERS = {
  flagged: { description: 'needs checking', icon: 'alert-circle', color: 'warningBorder' },
  user: { description: 'set by you', icon: 'checkmark-circle-outline', color: 'textSecondary' },
  confident: { description: 'read clearly', icon: 'checkmark-circle', color: 'success' },
};

// The most characters that fit beside the "Check" badge. A longer value gets the icon instead.
const MAX_LENGTH_BESIDE_BADGE = {
  supplierName: 22,
  supplierAbn: 8,
  invoiceNumber: 8,
  bsb: 8,
  accountNumber: 8,
  amountCents: 6,
  gstCents: 6,
  dueDate: 22,
};

export function ConfidenceMarker({ name, text, isFlagged, isUserValue }) {
  const unflaggedMarker = isUserValue ? MARKERS.user : MARKERS.confident;
  const { description, icon, color } = isFlagged ? MARKERS.flagged : unflaggedMarker;
  return (
    <View accessible role="img" aria-label={`${INVOICE_FIELDS[name].label} ${description}`}>
      {isFlagged && text.length <= MAX_LENGTH_BESIDE_BADGE[name] ? (
        <Badge label="Check" tone="warning" />
      ) : (
        <Icon name={icon} size={18} color={color} />
      )}
    </View>
  );
}
