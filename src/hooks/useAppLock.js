import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../context/ServicesContext';
import { useSessionStore } from '../stores/sessionStore';

const LOCK_TIMEOUT_MS = 5 * 60 * 1000;

/** `isLocked` needs an unlock. `isCovered` lasts only while the app is not in front. */
export function useAppLock() {
  const { appState, screenPrivacy } = useServices();
  const isEnabled = useSessionStore((state) => state.isLockEnabled && state.token !== null);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isCovered, setIsCovered] = useState(false);
  const backgroundedAtRef = useRef(null);
  if (isLocked && !isEnabled) {
    setIsLocked(false);
  }

  useEffect(() => {
    screenPrivacy.setIsProtected(isEnabled);
  }, [screenPrivacy, isEnabled]);

  useEffect(
    () =>
      appState.subscribe((status) => {
        setIsCovered(status !== 'active');
        // System prompts make the app 'inactive', which does not start the timer.
        if (status === 'background') {
          backgroundedAtRef.current ??= Date.now();
        } else if (status === 'active' && backgroundedAtRef.current !== null) {
          const elapsedMs = Date.now() - backgroundedAtRef.current;
          backgroundedAtRef.current = null;
          // A negative duration means that the phone's clock was set back.
          if (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0) {
            Keyboard.dismiss();
            setIsLocked(true);
          }
        }
      }),
    [appState],
  );

  function unlockApp() {
    // Android's passcode prompt puts the app in the background, and that time must not count.
    backgroundedAtRef.current = null;
    setIsLocked(false);
  }

  return { isLocked, isCovered: isCovered && isEnabled, unlock: unlockApp };
}
