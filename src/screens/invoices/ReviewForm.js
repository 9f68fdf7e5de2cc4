import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { Keyboard } from 'react-native';

import { AdaptiveRow } from '../../components/AdaptiveRow';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useInvoiceReviewForm } from '../../hooks/useInvoiceReviewForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { InvoiceMenu } from './InvoiceMenu';
import { DuplicateCheck, PayeeCheck } from './ReviewChecks';
import { ReviewField } from './ReviewField';
import { ReviewFooter } from './ReviewFooter';
import { ReviewNotices } from './ReviewNotices';
import { ReviewStatusCard } from './ReviewStatusCard';
import { SourcePanels } from './SourcePanels';

export const FIELD_ROWS = [
  ['supplierName'],
  ['supplierAbn', 'invoiceNumber'],
  ['bsb', 'accountNumber'],
  ['amountCents', 'gstCents'],
  ['dueDate'],
];

// The width of an ABN with its marker. A longer invoice number needs the whole row.
export const MIN_FIELD_WIDTH = 168;
const MAX_PAIRED_INVOICE_NUMBER_LENGTH = 11;

function getMinFieldWidth(names, readings) {
  const needsWholeRow =
    names.includes('invoiceNumber') &&
    readings.invoiceNumber.text.length > MAX_PAIRED_INVOICE_NUMBER_LENGTH;
  return needsWholeRow ? 2 * MIN_FIELD_WIDTH : MIN_FIELD_WIDTH;
}

/** Typing re-renders only the field and the parts that subscribe to the draft's edits. */
export function ReviewForm({ draft, query }) {
  const navigation = useNavigation();
  const invoice = query.data;
  const isOnline = useIsOnline();
  const isUploading = Boolean(draft.fileName) && !draft.failure;
  const isReading = isOnline && (isUploading || invoice?.status === 'extracting');
  const review = { ...useInvoiceReviewForm(draft, invoice), isReading };
  // It outlasts the blur, so that the field's panel is still there when a tap on it ends.
  const [selectedName, setSelectedName] = useState(null);

  function continueToOptions(reviewedFields) {
    Keyboard.dismiss();
    navigation.navigate('PaymentOptions', review.acceptReview(reviewedFields));
  }

  return (
    <Screen
      header={
        <StackHeader
          title={draft.fileName || invoice ? 'Review invoice' : 'Invoice details'}
          step={2}
          action={draft.createdAt || invoice ? <InvoiceMenu draft={draft} /> : null}
        />
      }
      footer={
        <ReviewFooter review={review} onContinue={review.form.handleSubmit(continueToOptions)} />
      }
      onRefresh={invoice ? query.refetch : undefined}
      updatedAt={query.dataUpdatedAt}
    >
      <ReviewStatusCard review={review} />
      <ReviewNotices draft={draft} invoice={invoice} />
      <DuplicateCheck review={review} />
      {FIELD_ROWS.map((names) => (
        <Fragment key={names[0]}>
          <AdaptiveRow minItemWidth={getMinFieldWidth(names, review.readings)}>
            {names.map((name) => (
              <ReviewField key={name} name={name} review={review} onSelect={setSelectedName} />
            ))}
          </AdaptiveRow>
          <SourcePanels
            names={names}
            selectedName={selectedName}
            review={review}
            onResolved={() => setSelectedName(null)}
          />
          {names.includes('bsb') && <PayeeCheck review={review} />}
        </Fragment>
      ))}
    </Screen>
  );
}
