import { useWallet } from '../hooks/useWallet';
import { formatMoney } from '../utils/money';
import { Notice } from './Notice';

/** Says why a `useMoneyAction` has not succeeded: offline, unconfirmed or refused. */
export function MoneyActionNotice({ action }) {
  if (action.isBlockedOffline) {
    return <BlockedOfflineNotice isUnconfirmed={action.isUnconfirmed} />;
  }
  if (action.isUnconfirmed) {
    return (
      <Notice
        tone="warning"
        title="This is unconfirmed."
        message="We didn't hear back. Checking again finishes it if needed, and never pays twice."
      />
    );
  }
  return action.error ? <Notice tone="danger" message={action.error.message} /> : null;
}

function BlockedOfflineNotice({ isUnconfirmed }) {
  const wallet = useWallet().data;
  const instruction = isUnconfirmed ? 'Reconnect to check again.' : 'Nothing was sent.';
  const balance = wallet ? ` Your last known balance is ${formatMoney(wallet.balanceCents)}.` : '';

  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title="You can't move money while offline."
      message={instruction + balance}
    />
  );
}
