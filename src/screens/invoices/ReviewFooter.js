import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PressableSurface } from '../../components/PressableSurface';
import { useInvoiceCheck } from '../../hooks/useInvoiceCheck';
import { useDraftEdits } from '../../hooks/useInvoiceDraft';
import { layoutTokens } from '../../styles/layoutTokens';
import { describeBlockingIssue, listReviewIssues } from '../../utils/invoiceReview';

function FooterNote({ text, color = 'textSecondary', onPress }) {
  return (
    <PressableSurface aria-live="polite" onPress={onPress} style={styles.note}>
      <AppText variant="caption" color={color} align="center" maxFontSizeMultiplier={1.5}>
        {text}
      </AppText>
    </PressableSurface>
  );
}

/**
 * Continue, under the reason that it is disabled or a reminder of changed bank details, whose notice
 * can be off screen. A tap on either focuses its field.
 */
export function ReviewFooter({ review, onContinue }) {
  const edits = useDraftEdits(review.draft.id);
  const hasBankChange = useInvoiceCheck(review).result?.payeeCheck.status === 'changed';
  const issues = listReviewIssues(review.readings, edits).filter((issue) => issue.isBlocking);
  const issue = issues.find(({ kind }) => kind === 'invalid') ?? issues[0];

  return (
    <>
      {issue && (
        <FooterNote
          text={
            review.isReading && issue.kind !== 'invalid'
              ? 'The details will fill in shortly'
              : describeBlockingIssue(issue)
          }
          onPress={() => review.form.setFocus(issue.name)}
        />
      )}
      {!issue && hasBankChange && (
        <FooterNote
          text="This isn't the account you last paid"
          color="danger"
          onPress={() => review.form.setFocus('accountNumber')}
        />
      )}
      <Button label="Continue" disabled={Boolean(issue)} onPress={onContinue} />
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the footer's spacing instead of enlarging it. The padding keeps
  // large text inside the footer, which clips.
  note: {
    minHeight: layoutTokens.touchTarget,
    justifyContent: 'center',
    paddingTop: 12,
    paddingBottom: 10,
    marginTop: -12,
    marginBottom: -10,
  },
});
