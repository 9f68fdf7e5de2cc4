import { useState } from 'react';

import { MoneyActionButton } from '../../components/MoneyActionButton';
import { MoneyActionNotice } from '../../components/MoneyActionNotice';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useInvoice } from '../../hooks/useInvoices';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePaymentAction, usePaymentDateQuote } from '../../hooks/usePayments';
import { showToast } from '../../stores/toastStore';
import { formatCalendarDate } from '../../utils/calendarDate';
import { playSuccessHaptic } from '../../utils/haptics';
import { formatMoney } from '../../utils/money';
import { describeSupplierPayment } from '../../utils/payments';
import { DateQuoteDetails } from './DateQuoteDetails';
import { PaymentLoader } from './PaymentLoader';
import { SupplierRow } from './SupplierRow';

export function PaymentRescheduleScreen({ navigation, route }) {
  const header = <StackHeader title="Edit date" />;
  return (
    <PaymentLoader paymentId={route.params.paymentId} header={header}>
      {(payment) => <RescheduleForm header={header} payment={payment} onDone={navigation.goBack} />}
    </PaymentLoader>
  );
}

function RescheduleForm({ header, payment, onDone }) {
  const { id, supplierName, firstDate } = payment;
  const currentDate = useCurrentDate();
  const isOnline = useIsOnline();
  const dueDate = useInvoice(payment.invoiceId).data?.dueDate;
  const [requestedDate, setRequestedDate] = useState();
  const action = usePaymentAction(id, 'reschedule', { onSuccess: handleSuccess });
  const initialDate = firstDate >= currentDate ? firstDate : undefined;
  const query = usePaymentDateQuote(id, requestedDate ?? initialDate, action);

  const quote = query.isPlaceholderData ? undefined : query.data;
  const isUnchanged = quote?.date === firstDate;
  const unchangedNote = isOnline
    ? 'Choose a new date to continue'
    : 'Changing the date needs a connection';

  function handleSuccess(updatedPayment) {
    playSuccessHaptic();
    showToast(`Moved to ${formatCalendarDate(updatedPayment.firstDate)}`);
    onDone();
  }

  function handleSubmit() {
    action.submitRequest({
      body: { firstDate: quote.requestedDate },
      description: `Moving the payment to ${supplierName}`,
    });
  }

  const footer = (
    <>
      <MoneyActionNotice action={action} />
      <MoneyActionButton
        action={action}
        label={quote && !isUnchanged ? getSubmitLabel(quote) : 'Save date'}
        disabled={!quote || isUnchanged}
        onPress={handleSubmit}
      />
    </>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      footerNote={isUnchanged && !action.isUnconfirmed && unchangedNote}
      updatedAt={query.dataUpdatedAt}
    >
      <SupplierRow {...payment} dueDate={dueDate} amountCents={payment.principalCents} />
      <DateQuoteDetails
        query={query}
        payment={payment}
        dateLabel={payment.instalmentCount > 1 ? 'First payment' : 'Payment date'}
        disabled={action.isPending || action.isUnconfirmed}
        onChangeDate={setRequestedDate}
      >
        {({ date, isDebitImmediate }) => (
          <Notice
            {...describeSupplierPayment(
              { firstDate: date, isDebitImmediate },
              { supplierName, dueDate },
            )}
          />
        )}
      </DateQuoteDetails>
    </Screen>
  );
}

function getSubmitLabel(quote) {
  return quote.isDebitImmediate
    ? `Pay ${formatMoney(quote.debitCents)} now`
    : `Move to ${formatCalendarDate(quote.date)}`;
}
