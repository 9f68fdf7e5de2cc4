import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';

const RESEND_DELAY_SECONDS = 30;

/** Counts down from its mounting, so a new `key` restarts the wait. */
export function ResendCodeButton({ skipsDelay, isSending, onResend }) {
  const [secondsLeft, setSecondsLeft] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    // Timers stop while the user is in the mail app, so the wait follows the clock.
    const endTime = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(
      () => setSecondsLeft(Math.max(0, Math.round((endTime - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, []);

  if (secondsLeft > 0 && !skipsDelay) {
    return (
      <AppText variant="callout" color="textSecondary" align="center" isTabular style={styles.wait}>
        Send a new code in 0:{String(secondsLeft).padStart(2, '0')}
      </AppText>
    );
  }
  return (
    <TextButton
      label={isSending ? 'Sending…' : 'Send a new code'}
      disabled={isSending}
      onPress={onResend}
    />
  );
}

const styles = StyleSheet.create({
  wait: { paddingVertical: 12 },
});
