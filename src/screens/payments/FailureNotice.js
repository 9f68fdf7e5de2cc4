import { Notice } from '../../components/Notice';
import { formatMoney } from '../../utils/money';

/** Says why a payment failed and what to do next. `shortfallCents` follows the current balance. */
export function FailureNotice({ failure, retryVerb = 'retry' }) {
  if (failure.reason === 'bank_rejected') {
    return (
      <Notice tone="danger" message={`${failure.message} Check the bank details, then retry.`} />
    );
  }
  if (failure.shortfallCents > 0) {
    return (
      <Notice
        tone="danger"
        title={`Your wallet is ${formatMoney(failure.shortfallCents)} short.`}
        message={`Nothing was taken. Add funds, then ${retryVerb}.`}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title="You now have enough to pay this."
      message="Your wallet was short on the day, so nothing was taken."
    />
  );
}
