import { StyleSheet, TextInput, View } from 'react-native';

import { layoutTokens } from '../styles/layoutTokens';
import { usePalette } from '../styles/palette';
import { bareInputStyle, textStyles } from '../styles/textStyles';
import { useThemedStyles } from '../styles/useThemedStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField({ value, onChangeText, placeholder, ...inputProps }) {
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.box}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={palette.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        {...inputProps}
        style={[styles.input, textStyles.input]}
      />
      {Boolean(value) && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingLeft: 12,
      borderRadius: layoutTokens.radius.input,
      backgroundColor: palette.muted,
    },
    input: { ...bareInputStyle, color: palette.text },
  });
