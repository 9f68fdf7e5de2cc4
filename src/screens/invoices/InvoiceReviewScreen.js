import { StyleSheet, View } from 'react-native';

import { AdaptiveRow } from '../../components/AdaptiveRow';
import { QueryStates } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonList } from '../../components/SkeletonList';
import { StackHeader } from '../../components/StackHeader';
import { useInvoiceDraft } from '../../hooks/useInvoiceDraft';
import { layoutTokens } from '../../styles/layoutTokens';
import { isInvoiceReadOnly } from '../../utils/invoiceReview';
import { ReadOnlyInvoice } from './ReadOnlyInvoice';
import { MIN_FIELD_WIDTH } from './ReviewFieldRow';
import { FIELD_ROWS, ReviewForm } from './ReviewForm';

function ReviewSkeleton() {
  return (
    <>
      <SkeletonList rowCount={1} />
      {FIELD_ROWS.map((names) => (
        <AdaptiveRow key={names[0]} minItemWidth={MIN_FIELD_WIDTH}>
          {names.map((name) => (
            <View key={name} style={styles.skeletonField}>
              <Skeleton width={84} height={12} />
              <Skeleton height={48} radius={layoutTokens.radius.input} />
            </View>
          ))}
        </AdaptiveRow>
      ))}
    </>
  );
}

export function InvoiceReviewScreen({ route }) {
  const { draft, query } = useInvoiceDraft(route.params);
  const invoice = query.data;

  if (draft.invoiceId && !invoice) {
    return (
      <Screen header={<StackHeader title="Review invoice" step={2} />}>
        <QueryStates query={query} skeleton={<ReviewSkeleton />} />
      </Screen>
    );
  }
  if (invoice && isInvoiceReadOnly(invoice)) {
    return <ReadOnlyInvoice query={query} />;
  }
  return <ReviewForm key={draft.id} draft={draft} query={query} />;
}

const styles = StyleSheet.create({
  skeletonField: { gap: 9, paddingTop: 3 },
});
