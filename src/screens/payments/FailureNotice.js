import { Notice } from '../../components/Notice';
import { useRetryShortfall } from '../../hooks/useRetryShortfall';
import { formatMoney } from '../../utils/money';

/** Says why a failed payment failed, where the money is, and what to do next. */
export function FailureNotice({ payment }) {
  const { reason, message, shortfallCents } = payment.failure;
  const isStillShort = useRetryShortfall(payment) > 0;

  if (reason === 'bank_rejected') {
    return (
      <Notice
        tone="danger"
        title={message}
        message="The money is back in your wallet. Check the bank details, then retry."
      />
    );
  }
  return (
    <Notice
      tone="danger"
      title={shortfallCents ? `Your wallet was ${formatMoney(shortfallCents)} short.` : message}
      message={`Nothing was taken. ${isStillShort ? 'Add funds, then retry.' : 'You now have enough to pay it.'}`}
    />
  );
}
