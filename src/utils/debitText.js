import { formatCalendarDate } from './calendarDate';
import { listUnpaidInstalments } from './instalments';
import { hasActivePayout } from './payments';
import { formatCount } from './text';

// A debit is `{ payment, instalments, isRemainder }`, with the payment as it was before the debit.

export function getDebitTitle({ payment, instalments, isRemainder }, currentDate) {
  if (isRemainder) {
    return 'Pay the rest of this plan?';
  }
  if (payment.mode === 'full') {
    return 'Pay this invoice now?';
  }
  return instalments[0].dueDate > currentDate
    ? 'Pay this instalment early?'
    : 'Pay this instalment now?';
}

export function describeDebit({ payment, instalments, isRemainder }) {
  const date = formatCalendarDate(instalments[0].dueDate);
  const timing = payment.mode === 'full' ? `scheduled for ${date}` : `due ${date}`;
  const detail = isRemainder ? formatCount(instalments.length, 'instalment') : timing;
  return `${payment.supplierName} · ${detail}`;
}

export function describeDebitResult({ payment, instalments }, result) {
  const payoutText = hasActivePayout(payment) ? '' : `We are paying ${payment.supplierName} now. `;
  if (payment.mode === 'full') {
    return { title: 'Payment on its way', message: payoutText.trim() };
  }
  const nextInstalment = listUnpaidInstalments(payment).find(
    (unpaid) => !instalments.some(({ id }) => id === unpaid.id),
  );
  if (!nextInstalment) {
    return { title: 'Plan repaid', message: `${payoutText}There is nothing left to pay.` };
  }
  return {
    title: result.instalments[0].paidEarly ? 'Instalment paid early' : 'Instalment paid',
    message: `${payoutText}Your next instalment is due ${formatCalendarDate(nextInstalment.dueDate)}.`,
  };
}
