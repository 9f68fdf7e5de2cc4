import { StatusBar } from 'expo-status-bar';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { columnStyle, layoutTokens } from '../../styles/layoutTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';

const wrenImage = require('../../../assets/splash-icon.png');

/** An opaque layer that repeats the splash screen. The lock adds its text and buttons to it. */
export function BrandCover({ children, footer }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.cover, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.body}>
          <Image alt="Billwren" aria-label="Billwren" source={wrenImage} style={styles.wren} />
          {children}
        </View>
        {footer}
      </ScrollView>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    cover: { ...StyleSheet.absoluteFill, backgroundColor: palette.button },
    content: { ...columnStyle, flexGrow: 1, padding: layoutTokens.gutter, gap: 8 },
    body: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
    wren: { width: 160, height: 160 },
  });
