import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PressableSurface } from '../../components/PressableSurface';
import { useDraftEdits } from '../../hooks/useInvoiceDraft';
import { layoutTokens } from '../../styles/layoutTokens';
import { describeBlockingIssue, listReviewIssues } from '../../utils/invoiceReview';

/** Continue, with the reason that it is disabled. A tap on the reason focuses that field. */
export function ReviewFooter({ review, onContinue }) {
  const edits = useDraftEdits(review.draft.id);
  const issues = listReviewIssues(review.readings, edits).filter((issue) => issue.isBlocking);
  const issue = issues.find(({ kind }) => kind === 'invalid') ?? issues[0];

  return (
    <>
      {issue && (
        <PressableSurface
          aria-live="polite"
          onPress={() => review.form.setFocus(issue.name)}
          style={styles.reason}
        >
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.5}
          >
            {review.isReading && issue.kind !== 'invalid'
              ? 'The details will fill in shortly'
              : describeBlockingIssue(issue)}
          </AppText>
        </PressableSurface>
      )}
      <Button label="Continue" disabled={Boolean(issue)} onPress={onContinue} />
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the footer's spacing instead of enlarging it. The padding keeps
  // large text inside the footer, which clips.
  reason: {
    minHeight: layoutTokens.touchTarget,
    justifyContent: 'center',
    paddingTop: 12,
    paddingBottom: 10,
    marginTop: -12,
    marginBottom: -10,
  },
});
