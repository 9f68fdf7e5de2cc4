import { useQueryClient } from '@tanstack/react-query';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function RecoveryScreen({ onRestart }) {
  const queryClient = useQueryClient();

  function handleRestart() {
    // A cached response may be what failed to render, and it would fail again after every launch.
    queryClient.clear();
    onRestart();
  }

  return (
    <Screen background="surface">
      <EmptyState
        icon="construct-outline"
        title="Something went wrong"
        message="Billwren hit a problem showing this screen. Your wallet, payments and drafts are not affected."
        actionLabel="Reopen Billwren"
        onAction={handleRestart}
      />
    </Screen>
  );
}
