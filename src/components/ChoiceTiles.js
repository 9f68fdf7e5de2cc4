import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { layoutTokens } from '../styles/layoutTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { playSelectionHaptic } from '../utils/haptics';
import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

const TILE_GAP = 8;
// The width of a tile's border and padding, and the estimated width of one character.
const TILE_INSET = 8;
const LABEL_CHARACTER_WIDTH = 8.5;
const CAPTION_CHARACTER_WIDTH = 7;

function useHasSingleRow(options) {
  const { width, fontScale } = useWindowDimensions();
  const textWidths = options.flatMap(({ label, caption }) => [
    label.length * LABEL_CHARACTER_WIDTH,
    (caption?.length ?? 0) * CAPTION_CHARACTER_WIDTH,
  ]);
  const tileWidth = Math.max(...textWidths) * fontScale + TILE_INSET;
  const rowWidth = options.length * (tileWidth + TILE_GAP) - TILE_GAP;
  return rowWidth <= width - 2 * layoutTokens.gutter;
}

/** One choice among a few, in a single row or, where that does not fit, in two columns. */
export function ChoiceTiles({ label, options, value, onChange, disabled }) {
  const styles = useThemedStyles(createStyles);
  const flexBasis = useHasSingleRow(options) ? 0 : '40%';

  function handleSelect(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const unselectedColor = disabled ? 'textSecondary' : 'text';
        return (
          <PressableSurface
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => handleSelect(option)}
            style={[styles.tile, { flexBasis }, isSelected && styles.selectedTile]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'primary' : unselectedColor}
              align="center"
            >
              {option.label}
            </AppText>
            {Boolean(option.caption) && (
              <AppText variant="tab" color="textSecondary" align="center">
                {option.caption}
              </AppText>
            )}
          </PressableSurface>
        );
      })}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
    tile: {
      flexGrow: 1,
      minHeight: layoutTokens.touchTarget,
      paddingHorizontal: 3,
      paddingVertical: 10,
      justifyContent: 'center',
      borderRadius: layoutTokens.radius.button,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surface,
    },
    selectedTile: {
      paddingHorizontal: 2,
      paddingVertical: 9,
      borderWidth: 2,
      borderColor: palette.primary,
      backgroundColor: palette.primaryTint,
    },
  });
