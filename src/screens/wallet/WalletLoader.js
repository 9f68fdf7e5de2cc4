import { QueryStates } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SkeletonCard } from '../../components/SkeletonCard';
import { SkeletonList } from '../../components/SkeletonList';
import { StackHeader } from '../../components/StackHeader';
import { useWallet } from '../../hooks/useWallet';

/**
 * Shows the loading, error or offline screen until the wallet has loaded, so that a form can start
 * from its values. `children` receives the wallet and the props for the form's own Screen.
 */
export function WalletLoader({ title, children }) {
  const query = useWallet();
  const screenProps = { header: <StackHeader title={title} />, updatedAt: query.dataUpdatedAt };

  if (query.data) {
    return children({ wallet: query.data, screenProps });
  }
  return (
    <Screen {...screenProps}>
      <QueryStates
        query={query}
        skeleton={
          <>
            <SkeletonCard />
            <SkeletonList rowCount={2} />
          </>
        }
      />
    </Screen>
  );
}
