import { useMoneyAction } from '../hooks/useMoneyAction';
import { useSession } from '../hooks/useSession';
import { useMoneyActionStore } from '../stores/moneyActionStore';
import { showToast } from '../stores/toastStore';
import { Notice } from './Notice';

/** A notice for each unresolved money action of the business whose scope has `scopePrefix`. */
export function UnconfirmedActions({ scopePrefix = '' }) {
  const { business } = useSession();
  const records = useMoneyActionStore((state) => state.records);

  return records
    .filter((record) => record.businessId === business.id && record.scope.startsWith(scopePrefix))
    .map((record) => <UnconfirmedAction key={record.idempotencyKey} record={record} />);
}

function UnconfirmedAction({ record }) {
  const action = useMoneyAction(record.scope);
  const { canMoveMoney } = useSession();
  const removeRecord = useMoneyActionStore((state) => state.removeRecord);
  const title = `${record.description} is unconfirmed.`;

  // Resolving the record unmounts this notice, so the outcome is reported in a toast.
  async function handleCheckAgain() {
    const { result, error } = await action.checkAgain();
    // The request can succeed while its debit (`state`) or its card charge (`status`) fails.
    if (result?.state === 'failed' || result?.status === 'failed') {
      showToast(`${record.description} didn't go through`, { tone: 'danger' });
    } else if (result) {
      showToast(`${record.description} went through`, { tone: 'success' });
    } else if (error) {
      showToast(error.isOutcomeUnknown ? 'Still no answer. Try again soon.' : error.message, {
        tone: 'danger',
      });
    }
  }

  if (!action.isUnconfirmed) {
    return null;
  }
  if (!canMoveMoney) {
    return (
      <Notice
        tone="warning"
        icon="help-circle"
        title={title}
        message="As a viewer you can't check it. Look in Payments and Activity to see if it happened."
        actionLabel="Dismiss"
        onAction={() => removeRecord(record.idempotencyKey)}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="help-circle"
      title={title}
      message={
        action.isBlockedOffline
          ? 'Checking again needs a connection.'
          : 'Checking again finishes it if needed, and never pays twice.'
      }
      actionLabel={action.isPending ? 'Checking…' : 'Check again'}
      onAction={handleCheckAgain}
    />
  );
}
