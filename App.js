import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createPersistOptions, createQueryClient } from './src/api/queryCache';
import { ServicesContext } from './src/context/ServicesContext';
import { ErrorBoundary } from './src/navigation/ErrorBoundary';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StartupGate } from './src/navigation/StartupGate';

SplashScreen.preventAutoHideAsync();

export function App({ services }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(services.appVersion));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
              <StatusBar style="auto" />
              <StartupGate>
                <ErrorBoundary onError={services.crashReporter.reportError}>
                  <RootNavigator />
                </ErrorBoundary>
              </StartupGate>
            </PersistQueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
