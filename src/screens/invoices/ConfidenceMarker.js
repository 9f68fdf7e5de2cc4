import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { INVOICE_FIELDS } from '../../utils/invoiceReview';

const MARKERS = {
  flagged: { description: 'needs checking', icon: 'alert-circle', color: 'warningBorder' },
  user: { description: 'set by you', icon: 'checkmark-circle-outline', color: 'textSecondary' },
  confident: { description: 'read clearly', icon: 'checkmark-circle', color: 'success' },
};

export function ConfidenceMarker({ name, isFlagged, isUserValue, isCompact }) {
  const unflaggedMarker = isUserValue ? MARKERS.user : MARKERS.confident;
  const { description, icon, color } = isFlagged ? MARKERS.flagged : unflaggedMarker;
  return (
    <View accessible role="img" aria-label={`${INVOICE_FIELDS[name].label} ${description}`}>
      {isFlagged && !isCompact ? (
        <Badge label="Check" tone="warning" />
      ) : (
        <Icon name={icon} size={18} color={color} />
      )}
    </View>
  );
}
