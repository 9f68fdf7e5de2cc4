import { useAnnouncement } from '../hooks/useAnnouncement';
import { useWallet } from '../hooks/useWallet';
import { useConnectionStore } from '../stores/connectionStore';
import { formatMoney } from '../utils/money';
import { Notice } from './Notice';

/** Says why a `useMoneyAction` has not succeeded: offline, unconfirmed or refused. */
export function MoneyActionNotice({ action }) {
  useAnnouncement(action.isBlockedOffline && 'No connection. Nothing was sent.');
  useAnnouncement(action.isUnconfirmed && 'This is unconfirmed.');

  if (action.isBlockedOffline) {
    return <BlockedOfflineNotice isUnconfirmed={action.isUnconfirmed} />;
  }
  if (action.isUnconfirmed) {
    return (
      <Notice
        tone="warning"
        title="This is unconfirmed."
        message={`${action.error?.message ?? "We didn't hear back."} Checking again finishes it if needed, and never pays twice.`}
      />
    );
  }
  return action.error ? <Notice tone="danger" message={action.error.message} /> : null;
}

function BlockedOfflineNotice({ isUnconfirmed }) {
  const wallet = useWallet().data;
  const { isServerUnreachable } = useConnectionStore();
  const instruction = isUnconfirmed ? 'Checking again needs a connection.' : 'Nothing was sent.';
  const balance = wallet ? ` Your last known balance is ${formatMoney(wallet.balanceCents)}.` : '';

  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={
        isServerUnreachable
          ? "You can't move money until we can reach Billwren."
          : "You can't move money while offline."
      }
      message={instruction + balance}
    />
  );
}
