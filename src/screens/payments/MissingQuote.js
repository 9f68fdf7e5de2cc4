import { useNavigation } from '@react-navigation/native';

import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { SkeletonList } from '../../components/SkeletonList';

/** Says why there is no quote: offline, an unsaved or unread invoice, an error, or still loading. */
export function MissingQuote({ form, reviewedInvoice, isOnline }) {
  const navigation = useNavigation();
  const { saveFailure, retrySave, isExtractionPending } = reviewedInvoice;
  const { error, refetch } = form.quoteQuery;

  if (!isOnline) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline"
        title="Your invoice is saved."
        message="The date, fee and schedule will appear when you are back online."
      />
    );
  }
  if (saveFailure) {
    return (
      <Notice
        tone="danger"
        message={saveFailure.message}
        actionLabel={saveFailure.isPermanent ? 'Back to review' : 'Try again'}
        onAction={saveFailure.isPermanent ? navigation.goBack : retrySave}
      />
    );
  }
  if (error) {
    // A chosen date can expire at midnight, and would then be refused on every attempt.
    const isDateRefused = error.kind === 'refused' && Boolean(form.choices.firstDate);
    return (
      <Notice
        tone="danger"
        title="We couldn't get your quote."
        message={error.message}
        actionLabel="Try again"
        onAction={() => (isDateRefused ? form.changeChoices({ firstDate: undefined }) : refetch())}
      />
    );
  }
  return (
    <>
      {isExtractionPending && (
        <Notice
          icon="scan"
          title="We're still reading your invoice."
          message="You can confirm once we've checked it for anything you should know. Your details are saved."
        />
      )}
      <LoadingState>
        <SkeletonList rowCount={1} />
        <SkeletonList rowCount={2} />
      </LoadingState>
    </>
  );
}
