import { BankChangeNotice } from '../../components/BankChangeNotice';
import { DuplicateNotice } from '../../components/DuplicateNotice';
import { Notice } from '../../components/Notice';
import { useInvoiceCheck } from '../../hooks/useInvoiceCheck';

export function DuplicateCheck({ review }) {
  const { result } = useInvoiceCheck(review);
  return <DuplicateNotice duplicateOf={result?.duplicateOf} />;
}

export function PayeeCheck({ review }) {
  const { result, checkedValues, isCurrent, isError } = useInvoiceCheck(review);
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
