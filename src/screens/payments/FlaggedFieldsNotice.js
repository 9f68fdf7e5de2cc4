import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../components/Notice';
import { INVOICE_FIELDS, listFlaggedFields, resolveReadings } from '../../utils/invoiceReview';

function joinNouns(nouns) {
  return nouns.length > 1 ? `${nouns.slice(0, -1).join(', ')} and ${nouns.at(-1)}` : nouns[0];
}

/** Names the doubtful values that no review has accepted, such as those read after Continue. */
export function FlaggedFieldsNotice({ invoice }) {
  const navigation = useNavigation();
  const names = listFlaggedFields(resolveReadings(invoice, {}));
  if (names.length === 0) {
    return null;
  }

  return (
    <Notice
      tone="warning"
      title={`Check the ${joinNouns(names.map((name) => INVOICE_FIELDS[name].noun))}.`}
      message={`We may not have read ${names.length === 1 ? 'it' : 'them'} correctly.`}
      actionLabel="Review the invoice"
      onAction={() => navigation.popTo('InvoiceReview', { invoiceId: invoice.id })}
    />
  );
}
