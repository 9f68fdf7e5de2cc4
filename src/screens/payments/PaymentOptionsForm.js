import { useNavigation } from '@react-navigation/native';

import { BankChangeNotice } from '../../components/BankChangeNotice';
import { ChoiceTiles } from '../../components/ChoiceTiles';
import { DuplicateNotice } from '../../components/DuplicateNotice';
import { InvoiceWarningNotices } from '../../components/InvoiceWarningNotices';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SkeletonList } from '../../components/SkeletonList';
import { SummaryRows } from '../../components/SummaryRows';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePaymentOptions } from '../../hooks/usePaymentOptions';
import { useSession } from '../../hooks/useSession';
import { formatAccountNumber, formatBsb } from '../../utils/identifiers';
import { formatMoney } from '../../utils/money';
import { BankChangeAcknowledgement } from './BankChangeAcknowledgement';
import { getConfirmBlocker, PaymentOptionsFooter, SaveDraftButton } from './PaymentOptionsFooter';
import { QuoteDetails } from './QuoteDetails';
import { SupplierRow } from './SupplierRow';

const MODE_OPTIONS = [
  { value: 'full', label: 'Pay in full' },
  { value: 'instalments', label: 'Instalments' },
];
const TERMS_IN_DAYS = [30, 60, 90, 120];

export function PaymentOptionsForm({ header, reviewedInvoice, draftPayment, onSubmitted }) {
  const { invoice, invoiceId } = reviewedInvoice;
  const form = usePaymentOptions({ invoice, invoiceId, draftPayment, onSubmitted });
  const { choices, changeChoices, quote, isBusy } = form;
  const { canMoveMoney } = useSession();
  const isOnline = useIsOnline();

  const isPlan = choices.mode === 'instalments';
  const blocker = getConfirmBlocker(form, { canMoveMoney, isOnline });
  const { supplierName, bsb, accountNumber } = invoice;
  const payee = { supplierName, bsb, accountNumber, payeeCheck: quote?.payeeCheck };

  return (
    <Screen
      header={header}
      footerNote={blocker}
      footer={
        <PaymentOptionsFooter
          form={form}
          canMoveMoney={canMoveMoney}
          isOnline={isOnline}
          isBlocked={Boolean(blocker)}
        />
      }
      updatedAt={form.quoteQuery.dataUpdatedAt}
    >
      <SupplierRow {...invoice} amountCents={quote?.principalCents ?? invoice.amountCents} />
      {quote?.payeeCheck.status === 'changed' && (
        <BankChangeAcknowledgement
          {...payee}
          isChecked={form.isBankChangeAcknowledged}
          onChange={form.acknowledgeBankChange}
        />
      )}
      <DuplicateNotice duplicateOf={quote?.duplicateOf} />
      <InvoiceWarningNotices warnings={invoice.warnings} />
      <SegmentedControl
        label="How to pay"
        options={MODE_OPTIONS}
        value={choices.mode}
        onChange={(mode) => !isBusy && changeChoices({ mode })}
      />
      {isPlan && (
        <ChoiceTiles
          label="Term"
          options={buildTermOptions(quote)}
          value={choices.termDays}
          disabled={isBusy}
          onChange={(termDays) => changeChoices({ termDays })}
        />
      )}
      {quote ? (
        <QuoteDetails
          quote={quote}
          invoice={invoice}
          isPlan={isPlan}
          disabled={isBusy || !isOnline}
          onChangeDate={(firstDate) => changeChoices({ firstDate })}
        />
      ) : (
        <MissingQuote form={form} reviewedInvoice={reviewedInvoice} isOnline={isOnline} />
      )}
      <SummaryRows
        rows={[
          { label: 'BSB', value: formatBsb(bsb) },
          { label: 'Account number', value: formatAccountNumber(accountNumber) },
        ]}
      />
      {quote?.payeeCheck.status === 'same' && <BankChangeNotice {...payee} />}
      {canMoveMoney && <SaveDraftButton form={form} isOnline={isOnline} variant="plain" />}
    </Screen>
  );
}

function buildTermOptions(quote) {
  return TERMS_IN_DAYS.map((termDays) => {
    const fee = quote?.termFees.find((termFee) => termFee.termDays === termDays);
    const caption = fee && (fee.feeCents > 0 ? formatMoney(fee.feeCents) : 'No fee');
    return { value: termDays, label: `${termDays} days`, caption };
  });
}

function MissingQuote({ form, reviewedInvoice, isOnline }) {
  const navigation = useNavigation();
  const { saveFailure, retrySave } = reviewedInvoice;
  const { error, refetch } = form.quoteQuery;

  if (!isOnline) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline"
        title="Your invoice is saved."
        message="The date, fee and schedule will appear when you are back online."
      />
    );
  }
  if (saveFailure) {
    return (
      <Notice
        tone="danger"
        message={saveFailure.message}
        actionLabel={saveFailure.isPermanent ? 'Back to review' : 'Try again'}
        onAction={saveFailure.isPermanent ? navigation.goBack : retrySave}
      />
    );
  }
  if (error) {
    // A chosen date can expire at midnight, and would then be refused on every attempt.
    const isDateRefused = error.kind === 'refused' && Boolean(form.choices.firstDate);
    return (
      <Notice
        tone="danger"
        title="We couldn't get your quote."
        message={error.message}
        actionLabel="Try again"
        onAction={() => (isDateRefused ? form.changeChoices({ firstDate: undefined }) : refetch())}
      />
    );
  }
  return (
    <LoadingState>
      <SkeletonList rowCount={1} />
      <SkeletonList rowCount={2} />
    </LoadingState>
  );
}
