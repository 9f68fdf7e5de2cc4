import { BottomSheetModalProvider, useBottomSheetModal } from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { clearPendingRoute, usePendingRouteStore } from '../stores/pendingRouteStore';
import { useSheetStore } from '../stores/sheetStore';
import { usePalette } from '../styles/palette';

const Stack = createStackNavigator();
const documentTitle = { formatter: () => 'Billwren' };

function createNavigationTheme(palette) {
  const baseTheme = palette.isDark ? DarkTheme : DefaultTheme;
  const { primary, screen: background, surface: card, text, border } = palette;
  return { ...baseTheme, colors: { ...baseTheme.colors, primary, background, card, text, border } };
}

function PendingRouteOpener({ navigationRef, rootName }) {
  const pendingRoute = usePendingRouteStore((state) => state.route);
  const { dismissAll } = useBottomSheetModal();

  useEffect(() => {
    if (!pendingRoute) {
      return;
    }
    clearPendingRoute();
    // Sheets draw above every screen, so one left open would seem to belong to the new screen.
    dismissAll();
    const { name, params } = pendingRoute;
    // A push keeps the screen underneath, with whatever the user has typed into it.
    const createAction = name === rootName ? StackActions.popTo : StackActions.push;
    navigationRef.dispatch(createAction(name, params));
  }, [pendingRoute, navigationRef, rootName, dismissAll]);

  return null;
}

/** Hides the screens from TalkBack while a sheet is open, since Android has no modal view. */
function ScreenLayer({ children }) {
  const isCovered = useSheetStore((state) => state.openCount > 0);
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.screens}>
      {children}
    </View>
  );
}

/** A navigation root for `routes`, which starts at the first one and opens any pending route. */
export function StackNavigator({ routes }) {
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  return (
    <BottomSheetModalProvider>
      <ScreenLayer>
        <NavigationContainer
          ref={navigationRef}
          theme={theme}
          documentTitle={documentTitle}
          onReady={() => setIsReady(true)}
        >
          <Stack.Navigator
            screenOptions={{
              headerShown: false,
              cardStyle: { flex: 1 },
              animation: isMotionReduced ? 'none' : 'slide_from_right',
              // By default, turning the animation off also turns off iOS's swipe back.
              gestureEnabled: Platform.OS === 'ios',
            }}
          >
            {routes.map((route) => (
              <Stack.Screen key={route.name} {...route} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </ScreenLayer>
      {isReady && <PendingRouteOpener navigationRef={navigationRef} rootName={routes[0].name} />}
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
