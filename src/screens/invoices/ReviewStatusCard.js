import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';

import { AppText } from '../../components/AppText';
import { InvoiceThumbnail } from '../../components/InvoiceThumbnail';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useDraftEdits } from '../../hooks/useInvoiceDraft';
import { isFileRefused } from '../../stores/invoiceDraftStore';
import { usePalette } from '../../styles/palette';
import { listReviewIssues } from '../../utils/invoiceReview';
import { formatCount } from '../../utils/text';

function describeStatus({ draft, invoice, isReading }, issueCount) {
  if (isReading) {
    return { title: 'Reading your invoice', subtitle: 'You can start typing now' };
  }
  if (draft.fileName) {
    return { title: 'Waiting to upload', subtitle: 'Saved on this phone' };
  }
  if (invoice.status === 'extracting' || invoice.status === 'failed') {
    return { title: 'Your file is saved', subtitle: 'It stays with this invoice' };
  }
  return {
    title: issueCount > 0 ? `${formatCount(issueCount, 'detail')} to check` : 'Check the details',
    subtitle: 'Tap one to see it on the invoice',
  };
}

export function ReviewStatusCard({ review }) {
  const navigation = useNavigation();
  const palette = usePalette();
  const { draft, invoice, readings, isReading } = review;
  const edits = useDraftEdits(draft.id);
  if (draft.fileName ? isFileRefused(draft) : !invoice?.fileUrl) {
    return null;
  }

  const { title, subtitle } = describeStatus(review, listReviewIssues(readings, edits).length);
  const params = invoice ? { invoiceId: invoice.id } : { draftId: draft.id };

  return (
    <ListCard>
      <ListRow
        leading={<InvoiceThumbnail invoice={invoice} />}
        title={title}
        subtitle={subtitle}
        label={`${title}. View the invoice`}
        aria-live="polite"
        trailing={
          isReading ? (
            <ActivityIndicator aria-hidden color={palette.primary} />
          ) : (
            <AppText variant="calloutStrong" color="primary">
              View
            </AppText>
          )
        }
        onPress={() => navigation.navigate('InvoiceDocument', params)}
      />
    </ListCard>
  );
}
