import { BankChangeNotice } from '../../components/BankChangeNotice';
import { DuplicateNotice } from '../../components/DuplicateNotice';
import { Notice } from '../../components/Notice';
import { useInvoiceCheck } from '../../hooks/useInvoiceCheck';
import { useDraftEdits } from '../../hooks/useInvoiceDraft';
import { resolveFormValues } from '../../utils/invoiceReview';

// Both components use the same query key, so they share one request.
function useReviewCheck({ draft, readings }) {
  const edits = useDraftEdits(draft.id);
  return useInvoiceCheck(draft.invoiceId, resolveFormValues(readings, edits));
}

export function DuplicateCheck({ review }) {
  const { result } = useReviewCheck(review);
  return <DuplicateNotice duplicateOf={result?.duplicateOf} />;
}

export function PayeeCheck({ review }) {
  const { result, checkedValues, isCurrent, isError } = useReviewCheck(review);
  const { supplierName, bsb, accountNumber } = checkedValues;

  // "Same account" must never describe details other than those on screen.
  if (!isCurrent || !bsb || !accountNumber) {
    return null;
  }
  if (isError) {
    return (
      <Notice
        tone="neutral"
        message="We couldn't compare this with your earlier invoices. We'll check again before you confirm."
      />
    );
  }
  return (
    <BankChangeNotice
      supplierName={supplierName}
      payeeCheck={result?.payeeCheck}
      bsb={bsb}
      accountNumber={accountNumber}
    />
  );
}
