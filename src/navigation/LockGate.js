import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppLock } from '../hooks/useAppLock';
import { BiometricLockScreen } from '../screens/auth/BiometricLockScreen';
import { BrandCover } from '../screens/auth/BrandCover';

/**
 * On a cold start `children` are not mounted until the first unlock. After that a lock only hides
 * them, so that the user returns to the same screen and the same unsaved input.
 */
export function LockGate({ children }) {
  const { isLocked, isCovered, unlock } = useAppLock();
  const [hasUnlocked, setHasUnlocked] = useState(!isLocked);
  if (!isLocked && !hasUnlocked) {
    setHasUnlocked(true);
  }

  return (
    <>
      <View aria-hidden={isLocked} style={isLocked ? styles.hidden : styles.visible}>
        {hasUnlocked && children}
      </View>
      {isLocked && <BiometricLockScreen onUnlock={unlock} />}
      {isCovered && !isLocked && <BrandCover />}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
