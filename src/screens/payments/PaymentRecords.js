import { useNavigation } from '@react-navigation/native';

import { IconTile } from '../../components/IconTile';
import { InvoiceThumbnail } from '../../components/InvoiceThumbnail';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SummaryRows } from '../../components/SummaryRows';
import { useInvoice } from '../../hooks/useInvoices';
import { useShareRemittanceAdvice } from '../../hooks/useShareRemittanceAdvice';
import { formatCalendarDate } from '../../utils/calendarDate';
import { formatAbn, formatAccountNumber, formatBsb } from '../../utils/identifiers';
import { formatMoney } from '../../utils/money';
import { hasActivePayout } from '../../utils/payments';

/** The invoice, the remittance advice and the payee of a payment. */
export function PaymentRecords({ payment }) {
  const navigation = useNavigation();
  const invoice = useInvoice(payment.invoiceId).data;
  const remittance = useShareRemittanceAdvice();
  const hasFile = !invoice || invoice.fileUrl !== null;
  const dueText = invoice?.dueDate && `Due ${formatCalendarDate(invoice.dueDate, 'full')}`;
  const paymentDate = hasActivePayout(payment) ? payment.payout.date : payment.firstDate;
  const isPlan = payment.mode === 'instalments';

  // The footer of a paid payment has the same action.
  const hasAdviceRow = payment.payout?.status === 'settled' && payment.state !== 'paid';

  function openInvoice() {
    navigation.navigate('InvoiceDocument', { invoiceId: payment.invoiceId });
  }

  return (
    <>
      <ListCard>
        <ListRow
          leading={<InvoiceThumbnail invoice={invoice} />}
          title={`Invoice ${payment.invoiceNumber}`}
          subtitle={[dueText, !hasFile && 'Entered by hand'].filter(Boolean).join(' · ')}
          hasChevron={hasFile}
          onPress={hasFile ? openInvoice : undefined}
        />
        {hasAdviceRow && (
          <ListRow
            leading={<IconTile icon="share-outline" />}
            title="Share remittance advice"
            subtitle="Proof of payment for the supplier"
            disabled={remittance.isPending}
            onPress={() => remittance.mutate(payment)}
          />
        )}
      </ListCard>
      <SectionHeader title="Details" />
      <SummaryRows
        rows={[
          { label: 'BSB', value: formatBsb(payment.bsb) },
          { label: 'Account number', value: formatAccountNumber(payment.accountNumber) },
          payment.supplierAbn && { label: 'ABN', value: formatAbn(payment.supplierAbn) },
          {
            label: payment.state === 'cancelled' ? 'Planned date' : 'Payment date',
            value: formatCalendarDate(paymentDate, 'full'),
          },
          isPlan && { label: 'Invoice amount', value: formatMoney(payment.principalCents) },
          {
            label: isPlan ? `Fee for ${payment.termDays} days` : 'Fee',
            value: payment.feeCents > 0 ? formatMoney(payment.feeCents) : 'None',
          },
        ]}
      />
    </>
  );
}
