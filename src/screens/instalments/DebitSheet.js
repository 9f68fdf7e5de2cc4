import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeadlineAmount } from '../../components/HeadlineAmount';
import { MoneyActionButton } from '../../components/MoneyActionButton';
import { MoneyActionNotice } from '../../components/MoneyActionNotice';
import { Notice } from '../../components/Notice';
import { ResultPanel } from '../../components/ResultPanel';
import { Sheet } from '../../components/Sheet';
import { SummaryRows } from '../../components/SummaryRows';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useWallet } from '../../hooks/useWallet';
import { describeDebit, describeDebitResult, getDebitTitle } from '../../utils/debitText';
import { formatMoney } from '../../utils/money';
import { hasActivePayout } from '../../utils/payments';

/** Confirms an immediate debit. `sheet` comes from `useDebitSheet`. */
export function DebitSheet({ sheet }) {
  const { debit, action, isOpen, closeSheet } = sheet;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const currentDate = useCurrentDate();

  // The sheet stays open but hidden under Add funds, and so returns with the user.
  function openAddFunds(amountCents) {
    action.resetStatus();
    navigation.navigate('AddFunds', { amountCents });
  }

  // Hiding the sheet also reports a dismissal, which must not close it for good.
  function handleDismiss() {
    if (navigation.isFocused()) {
      closeSheet();
    }
  }

  if (!debit) {
    return null;
  }
  const title = action.isUnconfirmed ? 'Not confirmed yet' : getDebitTitle(debit, currentDate);
  return (
    <Sheet
      isVisible={isOpen && isFocused}
      isDismissible={!action.isPending}
      title={action.result ? undefined : title}
      label={action.result ? 'Receipt' : title}
      onClose={handleDismiss}
    >
      {action.result ? (
        <DebitReceipt debit={debit} result={action.result} onClose={closeSheet} />
      ) : (
        <DebitForm debit={debit} action={action} onAddFunds={openAddFunds} onClose={closeSheet} />
      )}
    </Sheet>
  );
}

function getShortfallCents({ amountCents }, wallet, action) {
  // The balance may already include a debit that is in flight or unconfirmed.
  if (!wallet || action.isPending || action.isUnconfirmed) {
    return 0;
  }
  return Math.max(amountCents - wallet.balanceCents, 0);
}

function DebitForm({ debit, action, onAddFunds, onClose }) {
  const { payment, amountCents } = debit;
  const wallet = useWallet().data;
  const shortfallCents = getShortfallCents(debit, wallet, action);
  const isShort = shortfallCents > 0;
  const isInterrupted = action.isUnconfirmed || action.isBlockedOffline;

  return (
    <>
      <View accessible style={styles.summary}>
        <HeadlineAmount cents={amountCents} align="center" />
        <AppText variant="caption" color="textSecondary" align="center">
          {describeDebit(debit)}
        </AppText>
      </View>
      {wallet && !isInterrupted && (
        <BalanceRows wallet={wallet} amountCents={amountCents} shortfallCents={shortfallCents} />
      )}
      {!isShort && !isInterrupted && !hasActivePayout(payment) && (
        <Notice
          message={`This sends ${payment.supplierName} the full ${formatMoney(payment.principalCents)} now, and can't be cancelled afterwards.`}
        />
      )}
      {isShort ? (
        <Notice tone="warning" title="Not enough funds." message={describeShortfall(wallet)} />
      ) : (
        <MoneyActionNotice action={action} />
      )}
      <View style={styles.actions}>
        {isShort ? (
          <Button
            label={`Add ${formatMoney(shortfallCents)}`}
            onPress={() => onAddFunds(shortfallCents)}
          />
        ) : (
          <MoneyActionButton
            action={action}
            label={`Pay ${formatMoney(amountCents)} now`}
            onPress={() => action.submitRequest(debit.request)}
          />
        )}
        <Button
          label={action.isUnconfirmed ? 'Check later' : 'Not now'}
          variant="plain"
          disabled={action.isPending}
          onPress={onClose}
        />
      </View>
    </>
  );
}

function describeShortfall(wallet) {
  return wallet.pendingCents > 0
    ? `Your top-up of ${formatMoney(wallet.pendingCents)} is on its way. You can pay when it arrives.`
    : 'Add the difference, and you will come back here to pay.';
}

function BalanceRows({ wallet, amountCents, shortfallCents }) {
  const outcomeRow =
    shortfallCents > 0
      ? { label: 'Short by', value: formatMoney(shortfallCents), valueColor: 'warning' }
      : { label: 'Balance afterwards', value: formatMoney(wallet.balanceCents - amountCents) };
  return (
    <SummaryRows
      isMuted
      rows={[
        { label: 'Wallet balance now', value: formatMoney(wallet.balanceCents) },
        shortfallCents === 0 && { label: 'Extra fee', value: 'None' },
        outcomeRow,
      ]}
    />
  );
}

function DebitReceipt({ debit, result, onClose }) {
  return (
    <ResultPanel {...describeDebitResult(debit, result)} cents={result.amountCents}>
      <SummaryRows
        isMuted
        rows={[{ label: 'Wallet balance', value: formatMoney(result.balanceCents) }]}
      />
      <Button label="Done" onPress={onClose} />
    </ResultPanel>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: 4 },
  actions: { marginTop: 4, gap: 4 },
});
