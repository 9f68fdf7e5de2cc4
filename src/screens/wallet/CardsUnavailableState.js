import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/EmptyState';

/** Shown when the server has no card processor. By default its action opens the bank details. */
export function CardsUnavailableState({ onUseBankTransfer }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="card-outline"
      tone="neutral"
      title="Card top-ups aren't available"
      message="You can still add funds from your bank account."
      actionLabel="Use bank transfer"
      onAction={onUseBankTransfer ?? (() => navigation.navigate('AddFunds', { tab: 'bank' }))}
    />
  );
}
