import { AdaptiveRow } from '../../components/AdaptiveRow';
import { Button } from '../../components/Button';
import { MoneyActionButton } from '../../components/MoneyActionButton';
import { MoneyActionNotice } from '../../components/MoneyActionNotice';
import { Notice } from '../../components/Notice';
import { formatMoney } from '../../utils/money';
import { describeViewerLimit } from '../../utils/payments';

/** Says why Confirm is disabled, or returns null. Offline it stays enabled, to explain itself. */
export function getConfirmBlocker(form, { canMoveMoney, isOnline }) {
  const { quote, confirmation } = form;
  if (!canMoveMoney) {
    return describeViewerLimit('confirm');
  }
  if (!isOnline || confirmation.isUnconfirmed) {
    return null;
  }
  if (quote?.refusalMessage) {
    return 'Choose Pay in full to continue';
  }
  if (quote?.payeeCheck.status === 'changed' && !form.isBankChangeAcknowledged) {
    return 'Check the new bank details to continue';
  }
  return null;
}

function getConfirmLabel(quote) {
  if (!quote) {
    return 'Confirm';
  }
  const [{ amountCents }, ...laterInstalments] = quote.instalments;
  if (quote.isDebitImmediate) {
    return `Confirm, pay ${formatMoney(amountCents)} now`;
  }
  return laterInstalments.length > 0
    ? `Confirm ${quote.instalments.length} instalments`
    : `Confirm ${formatMoney(amountCents)} payment`;
}

export function SaveDraftButton({ form, isOnline, variant }) {
  return (
    <Button
      label="Save as draft"
      variant={variant}
      disabled={!isOnline || !form.isQuoteCurrent || form.isBusy}
      isLoading={form.draftSave.isPending}
      onPress={form.saveDraft}
    />
  );
}

export function PaymentOptionsFooter({ form, canMoveMoney, isOnline, isBlocked }) {
  const isWaitingForQuote = isOnline && !form.isQuoteCurrent;
  return (
    <>
      <MoneyActionNotice action={form.confirmation} />
      {form.draftSave.error && <Notice tone="danger" message={form.draftSave.error.message} />}
      {canMoveMoney ? (
        <MoneyActionButton
          action={form.confirmation}
          label={getConfirmLabel(form.quote)}
          disabled={isBlocked || isWaitingForQuote || form.draftSave.isPending}
          onPress={form.confirmPayment}
        />
      ) : (
        <AdaptiveRow minItemWidth={120}>
          <Button label="Confirm" disabled />
          <SaveDraftButton form={form} isOnline={isOnline} />
        </AdaptiveRow>
      )}
    </>
  );
}
