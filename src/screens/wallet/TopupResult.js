import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ResultPanel } from '../../components/ResultPanel';
import { Screen } from '../../components/Screen';
import { SummaryRows } from '../../components/SummaryRows';
import { useTopup } from '../../hooks/useTopup';
import { playErrorHaptic } from '../../utils/haptics';
import { formatMoney } from '../../utils/money';

function describeOutcome({ status, failureReason }) {
  if (status === 'pending') {
    return {
      status: 'pending',
      title: 'Top-up pending',
      message: 'Your balance updates as soon as the card is confirmed. You can leave this screen.',
    };
  }
  if (status === 'failed') {
    const reason = (failureReason ?? 'Your card was declined').replace(/\.$/, '');
    return {
      status: 'failure',
      title: "Top-up didn't go through",
      message: `${reason}. Nothing was charged.`,
    };
  }
  return { status: 'success', title: 'Funds added', message: 'The money is ready to use.' };
}

/** Follows a top-up from pending to the processor's answer. */
export function TopupResult({ createdEntry, screenProps, onRetry }) {
  const navigation = useNavigation();
  const entry = useTopup(createdEntry);
  const hasFailed = entry.status === 'failed';

  useEffect(() => {
    if (hasFailed) {
      playErrorHaptic();
    }
  }, [hasFailed]);

  return (
    <Screen
      {...screenProps}
      footer={
        hasFailed ? (
          <Button label="Try another way" onPress={onRetry} />
        ) : (
          <Button label="Done" onPress={() => navigation.goBack()} />
        )
      }
    >
      <View style={styles.content}>
        <ResultPanel {...describeOutcome(entry)} cents={entry.amountCents}>
          {entry.status === 'settled' && (
            <SummaryRows
              rows={[{ label: 'New balance', value: formatMoney(entry.balanceAfterCents) }]}
            />
          )}
        </ResultPanel>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: 32 },
});
