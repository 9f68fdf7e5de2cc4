import { StyleSheet, View } from 'react-native';

import { getToneColors, usePalette } from '../styles/palette';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A decorative tile that holds `icon`, or else a short `text`. */
export function IconTile({
  icon,
  text,
  tone = 'primary',
  size = 40,
  iconSize = size / 2,
  isRound,
  isSolid,
}) {
  const palette = usePalette();
  const color = isSolid ? 'onButton' : tone;
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * (isRound ? 0.5 : 0.3),
    backgroundColor: isSolid ? palette.button : getToneColors(palette, tone).background,
  };

  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      {icon ? (
        <Icon name={icon} size={iconSize} color={color} />
      ) : (
        <AppText
          variant="bodyStrong"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
