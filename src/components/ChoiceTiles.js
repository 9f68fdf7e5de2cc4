import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { layoutTokens } from '../styles/layoutTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { playSelectionHaptic } from '../utils/haptics';
import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

const TILE_GAP = 8;
// The width of a tile's border and padding, and an upper estimate of one character's width.
const TILE_INSET = 8;
const CHARACTER_WIDTH = 8;

function useHasSingleRow(options) {
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const textLengths = options.flatMap(({ label, caption }) => [label.length, caption?.length ?? 0]);
  const tileWidth = Math.max(...textLengths) * CHARACTER_WIDTH + TILE_INSET;
  const rowWidth = options.length * (tileWidth + TILE_GAP) - TILE_GAP;
  return !isLargeText && rowWidth <= width - 2 * layoutTokens.gutter;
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
