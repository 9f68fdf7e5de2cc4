import { StyleSheet, View } from 'react-native';

import { layoutTokens } from '../styles/layoutTokens';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';

export function TabHeader({ title, action, children }) {
  return (
    <HeaderBar>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </AppText>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children && <View style={styles.controls}>{children}</View>}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: layoutTokens.touchTarget, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  action: { marginRight: -6 },
  controls: { paddingVertical: 4, gap: layoutTokens.gap },
});
