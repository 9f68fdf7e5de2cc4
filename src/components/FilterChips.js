import { ScrollView, StyleSheet, View } from 'react-native';

import { layoutTokens } from '../styles/layoutTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { playSelectionHaptic } from '../utils/haptics';
import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

export function FilterChips({ label, options, value, onChange, style }) {
  const styles = useThemedStyles(createStyles);

  function handleSelect(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <PressableSurface
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => handleSelect(option)}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <AppText
                  variant={isSelected ? 'calloutStrong' : 'callout'}
                  color={isSelected ? 'onInverse' : 'text'}
                >
                  {option.label}
                </AppText>
              </View>
            </PressableSurface>
          );
        })}
      </View>
    </ScrollView>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0 },
    row: { flexDirection: 'row', gap: 8, paddingHorizontal: layoutTokens.gutter },
    target: { minHeight: layoutTokens.touchTarget, justifyContent: 'center' },
    chip: {
      paddingHorizontal: 14,
      paddingVertical: 6,
      borderRadius: layoutTokens.radius.pill,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surface,
    },
    selectedChip: { backgroundColor: palette.inverse, borderColor: palette.inverse },
  });
