import { ChoiceTiles } from '../../components/ChoiceTiles';
import { DuplicateNotice } from '../../components/DuplicateNotice';
import { InvoiceWarningNotices } from '../../components/InvoiceWarningNotices';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePaymentOptions } from '../../hooks/usePaymentOptions';
import { useSession } from '../../hooks/useSession';
import { formatMoney } from '../../utils/money';
import { BankChangeAcknowledgement } from './BankChangeAcknowledgement';
import { FlaggedFieldsNotice } from './FlaggedFieldsNotice';
import { MissingQuote } from './MissingQuote';
import { PayeeCard } from './PayeeCard';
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
      {invoiceId !== null && <FlaggedFieldsNotice invoice={invoice} />}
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
      <PayeeCard {...payee} />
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
