import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { InvoiceThumbnail } from '../../components/InvoiceThumbnail';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { SummaryRows } from '../../components/SummaryRows';
import {
  INVOICE_FIELDS,
  INVOICE_FIELD_NAMES,
  describeFieldText,
  formatFieldValue,
} from '../../utils/invoiceReview';
import { formatCount } from '../../utils/text';

const LOCKED_NOTICE = {
  icon: 'lock-closed',
  title: 'This invoice has a payment.',
  message: "Its details can't be changed unless that payment is cancelled.",
};

const CLOSED_NOTICES = {
  discarded: { tone: 'neutral', icon: 'trash', title: 'This invoice was discarded.' },
  paid_externally: { tone: 'success', title: 'This invoice was paid elsewhere.' },
};

function buildRow(invoice, name) {
  const text = formatFieldValue(name, invoice[name]);
  return text && { label: INVOICE_FIELDS[name].label, value: describeFieldText(name, text) };
}

export function ReadOnlyInvoice({ query }) {
  const navigation = useNavigation();
  const invoice = query.data;
  const { id, status, paymentId, fileUrl, pages, senderEmail } = invoice;
  const rows = [
    ...INVOICE_FIELD_NAMES.map((name) => buildRow(invoice, name)),
    senderEmail && { label: 'Emailed by', value: senderEmail },
  ];

  return (
    <Screen
      header={<StackHeader title="Invoice" />}
      footer={
        paymentId && (
          <Button
            label="View payment"
            onPress={() => navigation.navigate('PaymentDetail', { paymentId })}
          />
        )
      }
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
    >
      <Notice {...(CLOSED_NOTICES[status] ?? LOCKED_NOTICE)} />
      {rows.some(Boolean) && <SummaryRows rows={rows} />}
      {Boolean(fileUrl) && (
        <ListCard>
          <ListRow
            leading={<InvoiceThumbnail invoice={invoice} />}
            title="View the invoice"
            subtitle={pages.length > 0 ? formatCount(pages.length, 'page') : undefined}
            hasChevron
            onPress={() => navigation.navigate('InvoiceDocument', { invoiceId: id })}
          />
        </ListCard>
      )}
    </Screen>
  );
}
