import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { PressableSurface } from '../components/PressableSurface';
import { columnStyle } from '../styles/layoutTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { playSelectionHaptic } from '../utils/haptics';

const TAB_ICONS = {
  Wallet: 'wallet',
  Payments: 'receipt',
  Instalments: 'calendar',
  Settings: 'settings',
};

/** Unlike the library's bar, which has a fixed height, this one grows with the user's text size. */
export function TabBar({ state, navigation, insets }) {
  const styles = useThemedStyles(createStyles);

  function selectTab(route, isSelected) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) {
      playSelectionHaptic();
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          const icon = TAB_ICONS[route.name];
          return (
            <PressableSurface
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={route.name}
              onPress={() => selectTab(route, isSelected)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <AppText
                variant="tab"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
              >
                {route.name}
              </AppText>
            </PressableSurface>
          );
        })}
      </View>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    bar: { backgroundColor: palette.surface, borderTopWidth: 1, borderTopColor: palette.border },
    tabs: { ...columnStyle, flexDirection: 'row' },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6 },
  });
