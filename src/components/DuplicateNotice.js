import { useNavigation } from '@react-navigation/native';

import { formatCalendarDate, toCalendarDate } from '../utils/calendarDate';
import { formatMoney } from '../utils/money';
import { Notice } from './Notice';

function describeEarlierInvoice({ invoiceNumber, amountCents, createdAt, status, paymentId }) {
  const subject = invoiceNumber ? `Invoice ${invoiceNumber}` : 'The same file';
  const amount = amountCents === null ? '' : ` for ${formatMoney(amountCents)}`;
  const date = formatCalendarDate(toCalendarDate(new Date(createdAt)), 'medium');
  const sentence = `${subject}${amount} was added on ${date}`;
  if (paymentId) {
    return `${sentence} and already has a payment.`;
  }
  return status === 'paid_externally' ? `${sentence} and paid elsewhere.` : `${sentence}.`;
}

export function DuplicateNotice({ duplicateOf }) {
  const navigation = useNavigation();
  if (!duplicateOf) {
    return null;
  }

  const { id, paymentId } = duplicateOf;
  const openEarlier = () =>
    paymentId
      ? navigation.push('PaymentDetail', { paymentId })
      : navigation.push('InvoiceReview', { invoiceId: id });

  return (
    <Notice
      tone="warning"
      icon="copy"
      title="This may be a duplicate."
      message={describeEarlierInvoice(duplicateOf)}
      actionLabel={paymentId ? 'View the earlier payment' : 'View the earlier invoice'}
      onAction={openEarlier}
    />
  );
}
