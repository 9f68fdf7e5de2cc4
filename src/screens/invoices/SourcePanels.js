import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { useDraftEdits } from '../../hooks/useInvoiceDraft';
import { layoutTokens } from '../../styles/layoutTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { playSelectionHaptic } from '../../utils/haptics';
import {
  INVOICE_FIELDS,
  describeFieldText,
  isFieldReviewed,
  listReviewIssues,
  normaliseFieldText,
} from '../../utils/invoiceReview';
import { SourceCrop } from './SourceCrop';

function contradictsReading(name, reading, editedText) {
  return (
    editedText !== undefined &&
    !reading.isFlagged &&
    normaliseFieldText(name, editedText) !== reading.text
  );
}

function getPrompt({ name, reading, editedText, isFlagged, isReviewed }) {
  const { noun } = INVOICE_FIELDS[name];
  if (isFlagged) {
    return { text: `Does the ${noun} match?`, actionLabel: 'Yes, it matches' };
  }
  const origin = isReviewed ? 'Saved earlier as' : 'We read';
  return contradictsReading(name, reading, editedText)
    ? { text: `${origin} ${describeFieldText(name, reading.text)}`, actionLabel: 'Use this' }
    : { text: `The ${noun} on the invoice` };
}

function SourcePanel({ name, review, editedText, isFlagged, onResolved }) {
  const styles = useThemedStyles(createStyles);
  const { invoice, readings, confirmValue } = review;
  const reading = readings[name];
  const location = invoice?.fieldLocations[name];
  const hasCrop = Boolean(location && invoice.pages[location.pageNumber - 1]);
  if (!isFlagged && !(hasCrop && reading.text)) {
    return null;
  }
  const isReviewed = isFieldReviewed(invoice, name);
  const prompt = getPrompt({ name, reading, editedText, isFlagged, isReviewed });

  function acceptReading() {
    playSelectionHaptic();
    Keyboard.dismiss();
    confirmValue(name, reading.text);
    onResolved();
  }

  return (
    <View style={[styles.panel, hasCrop && styles.withCrop, isFlagged && styles.flagged]}>
      {hasCrop && <SourceCrop invoice={invoice} name={name} isFlagged={isFlagged} />}
      <View style={styles.prompt}>
        <AppText
          variant="caption"
          color={isFlagged ? 'warning' : 'textSecondary'}
          style={styles.promptText}
        >
          {prompt.text}
        </AppText>
        {prompt.actionLabel && <TextButton label={prompt.actionLabel} onPress={acceptReading} />}
      </View>
    </View>
  );
}

/**
 * Shows the source of each field in `names` that is selected, is the next flagged one, or decides
 * where money goes and was edited away from a confident reading.
 */
export function SourcePanels({ names, selectedName, review, onResolved }) {
  const edits = useDraftEdits(review.draft.id);
  const flaggedIssues = listReviewIssues(review.readings, edits).filter(
    (issue) => issue.kind === 'flagged',
  );
  const selectedIssue = flaggedIssues.find((issue) => issue.name === selectedName);
  const nextIssue = flaggedIssues.find((issue) => issue.isBlocking) ?? flaggedIssues[0];
  const flaggedName = (selectedIssue ?? (review.isReading ? null : nextIssue))?.name;

  const isDisputed = (name) =>
    INVOICE_FIELDS[name].requiresConfirmation &&
    contradictsReading(name, review.readings[name], edits[name]);

  return names
    .filter((name) => name === selectedName || name === flaggedName || isDisputed(name))
    .map((name) => (
      <SourcePanel
        key={name}
        name={name}
        review={review}
        editedText={edits[name]}
        isFlagged={name === flaggedName}
        onResolved={onResolved}
      />
    ));
}

const createStyles = (palette) =>
  StyleSheet.create({
    panel: {
      paddingHorizontal: layoutTokens.gap,
      borderRadius: layoutTokens.radius.card,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surface,
    },
    withCrop: { paddingTop: layoutTokens.gap },
    flagged: { borderColor: palette.warningBorder, backgroundColor: palette.warningTint },
    prompt: {
      minHeight: layoutTokens.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
    },
    promptText: { flex: 1 },
  });
