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

  // Resolving the record unmounts this notice, so the outcome is reported in a toast.
  async function handleCheckAgain() {
    const { result, error } = await action.checkAgain();
    if (result) {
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
  return (
    <Notice
      tone="warning"
      icon="help-circle"
      title={`${record.description} is unconfirmed.`}
      message={
        action.isBlockedOffline
          ? 'You are offline. Reconnect to check again.'
          : 'Checking again finishes it if needed, and never pays twice.'
      }
      actionLabel={action.isPending ? 'Checking…' : 'Check again'}
      onAction={handleCheckAgain}
    />
  );
}
