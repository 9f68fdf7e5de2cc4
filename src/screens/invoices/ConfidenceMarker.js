import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { INVOICE_FIELDS } from '../../utils/invoiceReview';

const MARKERS = {
  flagged: { description: 'needs checking', icon: 'alert-circle', color: 'warningBorder' },
  user: { description: 'set by you', icon: 'checkmark-circle-outline', color: 'textSecondary' },
  reviewed: {
    description: 'saved earlier',
    icon: 'checkmark-circle-outline',
    color: 'textSecondary',
  },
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

function getMarker({ isFlagged, isEdited, isReviewed }) {
  if (isFlagged) {
    return MARKERS.flagged;
  }
  if (isEdited) {
    return MARKERS.user;
  }
  return isReviewed ? MARKERS.reviewed : MARKERS.confident;
}

export function ConfidenceMarker({ name, text, isFlagged, isEdited, isReviewed }) {
  const { description, icon, color } = getMarker({ isFlagged, isEdited, isReviewed });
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
