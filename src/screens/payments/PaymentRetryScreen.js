import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { MoneyActionButton } from '../../components/MoneyActionButton';
import { MoneyActionNotice } from '../../components/MoneyActionNotice';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { useCorrectedPayee } from '../../hooks/useCorrectedPayee';
import { usePaymentAction, usePaymentDateQuote } from '../../hooks/usePayments';
import { useWallet } from '../../hooks/useWallet';
import { showToast } from '../../stores/toastStore';
import { formatCalendarDate } from '../../utils/calendarDate';
import { playErrorHaptic, playSuccessHaptic } from '../../utils/haptics';
import { formatMoney } from '../../utils/money';
import { hasActivePayout } from '../../utils/payments';
import { BankChangeAcknowledgement } from './BankChangeAcknowledgement';
import { DateQuoteDetails } from './DateQuoteDetails';
import { PayeeFields } from './PayeeFields';
import { PaymentLoader } from './PaymentLoader';
import { SupplierRow } from './SupplierRow';

export function PaymentRetryScreen({ navigation, route }) {
  const header = <StackHeader title="Retry payment" />;
  return (
    <PaymentLoader paymentId={route.params.paymentId} header={header}>
      {(payment) => <RetryForm header={header} payment={payment} onDone={navigation.goBack} />}
    </PaymentLoader>
  );
}

function RetryForm({ header, payment, onDone }) {
  const [requestedDate, setRequestedDate] = useState();
  const payee = useCorrectedPayee(payment);
  const wallet = useWallet().data;
  const action = usePaymentAction(payment.id, 'retry', { onSuccess: handleSuccess });
  const query = usePaymentDateQuote(payment.id, requestedDate, action);

  const quote = query.isPlaceholderData ? undefined : query.data;
  const wasReturned = payment.failure?.reason === 'bank_rejected';
  const isBusy = action.isPending || action.isUnconfirmed;
  const blocker = isBusy ? null : getBlocker(payee, quote, wallet);

  function handleSuccess({ state }) {
    if (state === 'failed') {
      playErrorHaptic();
      showToast('The debit failed again', { tone: 'danger' });
    } else {
      playSuccessHaptic();
      showToast(state === 'scheduled' ? 'Retry scheduled' : 'The debit went through');
    }
    onDone();
  }

  function handleSubmit() {
    const correction = payee.isChanged && { ...payee.details, acknowledgesBankChange: true };
    action.submitRequest({
      body: { date: quote.requestedDate, ...correction },
      description: `Retrying the payment to ${payment.supplierName}`,
    });
  }

  const footer = (
    <>
      <MoneyActionNotice action={action} />
      <MoneyActionButton
        action={action}
        label={quote ? getSubmitLabel(quote) : 'Retry'}
        disabled={!quote || Boolean(blocker)}
        onPress={handleSubmit}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} footerNote={blocker} updatedAt={query.dataUpdatedAt}>
      <SupplierRow {...payment} amountCents={payment.principalCents} />
      {wasReturned && <PayeeCorrection payment={payment} payee={payee} isEditable={!isBusy} />}
      <DateQuoteDetails
        query={query}
        payment={payment}
        dateLabel="Retry date"
        disabled={isBusy}
        onChangeDate={setRequestedDate}
      >
        {({ maximumDate }) => (
          <AppText variant="caption" color="textSecondary" align="center">
            {hasActivePayout(payment)
              ? `${payment.supplierName} has already been paid, so retry by ${formatCalendarDate(maximumDate)}.`
              : "Don't want to pay this any more? Retry on a later date, and you can then cancel it."}
          </AppText>
        )}
      </DateQuoteDetails>
    </Screen>
  );
}

function PayeeCorrection({ payment, payee, isEditable }) {
  const payeeCheck = {
    status: 'changed',
    previousBsb: payment.bsb,
    previousAccountNumber: payment.accountNumber,
  };
  return (
    <>
      <SectionHeader title="Check the bank details" />
      <AppText variant="callout" color="textSecondary">
        {payment.failure.message}
      </AppText>
      <PayeeFields control={payee.control} editable={isEditable} />
      {payee.isChanged && (
        <BankChangeAcknowledgement
          {...payee.details}
          supplierName={payment.supplierName}
          payeeCheck={payeeCheck}
          previousLabel="Rejected details"
          currentLabel="New details"
          isChecked={payee.isAcknowledged}
          onChange={payee.acknowledge}
        />
      )}
    </>
  );
}

function getBlocker(payee, quote, wallet) {
  if (quote?.isDebitImmediate && quote.debitCents > wallet?.balanceCents) {
    return 'Add funds or choose a later date to continue';
  }
  if (!payee.details) {
    return 'Enter a 6-digit BSB and a 6 to 9-digit account number';
  }
  return payee.isChanged && !payee.isAcknowledged ? 'Check the new bank details to continue' : null;
}

function getSubmitLabel(quote) {
  return quote.isDebitImmediate
    ? `Pay ${formatMoney(quote.debitCents)} now`
    : `Retry on ${formatCalendarDate(quote.date)}`;
}
