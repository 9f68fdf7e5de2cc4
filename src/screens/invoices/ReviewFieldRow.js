import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { AdaptiveRow } from '../../components/AdaptiveRow';
import { layoutTokens } from '../../styles/layoutTokens';
import { ReviewField } from './ReviewField';
import { SourcePanels } from './SourcePanels';

// The width of an ABN with its marker. A longer invoice number needs the whole row.
export const MIN_FIELD_WIDTH = 168;
const MAX_PAIRED_INVOICE_NUMBER_LENGTH = 11;

function getMinFieldWidth(names, readings) {
  const needsWholeRow =
    names.includes('invoiceNumber') &&
    readings.invoiceNumber.text.length > MAX_PAIRED_INVOICE_NUMBER_LENGTH;
  return needsWholeRow ? 2 * MIN_FIELD_WIDTH : MIN_FIELD_WIDTH;
}

/** One or two fields. A source panel is directly under its field, whether or not the pair stacks. */
export function ReviewFieldRow({ names, review, selectedName, onSelect }) {
  const { width, fontScale } = useWindowDimensions();
  const { gap, gutter, maxContentWidth } = layoutTokens;
  const minFieldWidth = getMinFieldWidth(names, review.readings);
  const rowWidth = Math.min(width, maxContentWidth) - 2 * gutter;
  const isStacked = 2 * minFieldWidth * fontScale + gap > rowWidth;
  const panelProps = { selectedName, review, onResolved: () => onSelect(null) };

  return (
    <>
      <AdaptiveRow minItemWidth={minFieldWidth}>
        {names.map((name) => (
          <View key={name} style={styles.column}>
            <ReviewField name={name} review={review} onSelect={onSelect} />
            {isStacked && <SourcePanels names={[name]} {...panelProps} />}
          </View>
        ))}
      </AdaptiveRow>
      {!isStacked && <SourcePanels names={names} {...panelProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  column: { gap: layoutTokens.gap },
});
