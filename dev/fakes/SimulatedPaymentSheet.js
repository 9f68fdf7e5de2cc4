import { ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { HeadlineAmount } from '../../src/components/HeadlineAmount';
import { columnStyle } from '../../src/styles/layoutTokens';

const TITLE = 'Simulated payment sheet';
const CHOICES = [
  { label: 'Pay with Visa', variant: 'primary', paymentToken: 'fake_visa' },
  { label: 'Pay with Mastercard', variant: 'secondary', paymentToken: 'fake_mastercard' },
  { label: 'Pay with a declined card', variant: 'danger', paymentToken: 'fake_declined' },
  { label: 'Cancel', variant: 'plain', paymentToken: null },
];

const useRequestStore = create(() => ({ request: null }));

export function showSimulatedPaymentSheet(total) {
  return new Promise((resolve) => useRequestStore.setState({ request: { ...total, resolve } }));
}

/** Stands in for Apple Pay and Google Pay, whose tokens the fake processor cannot charge. */
export function SimulatedPaymentSheet() {
  const request = useRequestStore((state) => state.request);
  if (!request) {
    return null;
  }

  function finishRequest(paymentToken) {
    useRequestStore.setState({ request: null });
    request.resolve(paymentToken);
  }

  return (
    <View role="dialog" aria-modal aria-label={TITLE} style={styles.backdrop}>
      <ScrollView contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <AppText variant="section" align="center">
            {TITLE}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {request.label}
          </AppText>
          <HeadlineAmount cents={request.amountCents} align="center" />
          {CHOICES.map(({ label, variant, paymentToken }) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => finishRequest(paymentToken)}
            />
          ))}
        </Card>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  content: {
    ...columnStyle,
    flexGrow: 1,
    justifyContent: 'flex-end',
    padding: 12,
    paddingBottom: 36,
  },
  card: { gap: 8 },
});
