import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { AdaptiveRow } from '../../src/components/AdaptiveRow';
import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';

const usePromptStore = create(() => ({ prompt: null }));

export function showSimulatedPrompt({ allowsPasscode }) {
  return new Promise((resolve) => usePromptStore.setState({ prompt: { allowsPasscode, resolve } }));
}

/** The browser's stand-in for the system's Face ID and passcode prompts. */
export function SimulatedBiometricPrompt() {
  const prompt = usePromptStore((state) => state.prompt);
  if (!prompt) {
    return null;
  }
  const [title, successLabel, failureLabel] = prompt.allowsPasscode
    ? ['Simulated passcode', 'Enter passcode', 'Wrong passcode']
    : ['Simulated Face ID', 'Recognise', "Don't recognise"];

  function finishPrompt(result) {
    usePromptStore.setState({ prompt: null });
    prompt.resolve(result);
  }

  return (
    <View role="dialog" aria-label={title} style={styles.overlay}>
      <Card style={styles.card}>
        <AppText variant="section" align="center">
          {title}
        </AppText>
        <AdaptiveRow>
          <Button label={successLabel} onPress={() => finishPrompt('success')} />
          <Button label={failureLabel} variant="danger" onPress={() => finishPrompt('failed')} />
        </AdaptiveRow>
        <Button label="Cancel" variant="plain" onPress={() => finishPrompt('interrupted')} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, padding: 12, alignItems: 'center' },
  card: { width: '100%', maxWidth: 400, gap: 8 },
});
