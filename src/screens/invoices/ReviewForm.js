import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useInvoiceReviewForm } from '../../hooks/useInvoiceReviewForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { InvoiceMenu } from './InvoiceMenu';
import { DuplicateCheck, PayeeCheck } from './ReviewChecks';
import { ReviewFieldRow } from './ReviewFieldRow';
import { ReviewFooter } from './ReviewFooter';
import { ReviewNotices } from './ReviewNotices';
import { ReviewStatusCard } from './ReviewStatusCard';

export const FIELD_ROWS = [
  ['supplierName'],
  ['supplierAbn', 'invoiceNumber'],
  ['bsb', 'accountNumber'],
  ['amountCents', 'gstCents'],
  ['dueDate'],
];

// Above the keyboard, a short screen has room for a field's crop but not for its whole panel.
const SHORT_SCREEN_HEIGHT = 640;
const SOURCE_CROP_CLEARANCE = 96;
const SOURCE_PANEL_CLEARANCE = 140;

/** Typing re-renders only the field and the parts that subscribe to the draft's edits. */
export function ReviewForm({ draft, query }) {
  const navigation = useNavigation();
  const invoice = query.data;
  const isOnline = useIsOnline();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const isUploading = Boolean(draft.fileName) && !draft.failure;
  const isReading = isOnline && (isUploading || Boolean(invoice?.isExtractionPending));
  const review = { ...useInvoiceReviewForm(draft, invoice), isReading };
  // It outlasts the blur, so that the field's panel is still there when a tap on it ends.
  const [selectedName, setSelectedName] = useState(null);

  function continueToOptions(reviewedFields) {
    Keyboard.dismiss();
    // An editable invoice's payment is a draft, whose saved options the next screen starts from.
    const paymentId = invoice?.paymentId ?? undefined;
    navigation.navigate('PaymentOptions', { ...review.acceptReview(reviewedFields), paymentId });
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
      inputClearance={isShortScreen ? SOURCE_CROP_CLEARANCE : SOURCE_PANEL_CLEARANCE}
      updatedAt={query.dataUpdatedAt}
    >
      <ReviewStatusCard review={review} />
      <ReviewNotices draft={draft} invoice={invoice} />
      <DuplicateCheck review={review} />
      {FIELD_ROWS.map((names) => (
        <Fragment key={names[0]}>
          <ReviewFieldRow
            names={names}
            review={review}
            selectedName={selectedName}
            onSelect={setSelectedName}
          />
          {names.includes('bsb') && <PayeeCheck review={review} />}
        </Fragment>
      ))}
    </Screen>
  );
}
