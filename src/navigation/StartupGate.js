import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { restoreSession } from '../stores/sessionStore';
import { fontAssets } from '../styles/fontAssets';

/** Holds the splash screen until the fonts, the session and the cached queries are loaded. */
export function StartupGate({ children }) {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isCacheRestoring = useIsRestoring();
  const [isSessionRestored, setIsSessionRestored] = useState(false);
  const isReady = (areFontsLoaded || fontError !== null) && isSessionRestored && !isCacheRestoring;

  useEffect(() => {
    restoreSession(services).finally(() => setIsSessionRestored(true));
  }, [services]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady ? children : null;
}
