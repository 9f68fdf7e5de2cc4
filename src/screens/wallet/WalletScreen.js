import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { QueryStates } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SkeletonCard } from '../../components/SkeletonCard';
import { SkeletonList } from '../../components/SkeletonList';
import { UnconfirmedActions } from '../../components/UnconfirmedActions';
import { useBusinessCache } from '../../hooks/useBusinessQuery';
import { useNextInstalments } from '../../hooks/useInstalments';
import { useWaitingInvoiceCounts } from '../../hooks/useInvoices';
import { useRecentLedgerEntries } from '../../hooks/useLedgerEntries';
import { usePayments } from '../../hooks/usePayments';
import { useDailyBalances, useWallet } from '../../hooks/useWallet';
import { formatCount } from '../../utils/text';
import { BalanceCard } from './BalanceCard';
import { BalanceWarning } from './BalanceWarning';
import { FailedPaymentsCard } from './FailedPaymentsCard';
import { NextInstalmentsSection } from './NextInstalmentsSection';
import { RecentActivitySection } from './RecentActivitySection';
import { WalletActions } from './WalletActions';
import { WalletHeader } from './WalletHeader';

export function WalletScreen({ navigation }) {
  // Every query starts here rather than in its section, so that all requests run in parallel.
  const walletQuery = useWallet();
  const balancesQuery = useDailyBalances();
  const instalmentsQuery = useNextInstalments();
  const activityQuery = useRecentLedgerEntries();
  const { waitingCount, overdueCount } = useWaitingInvoiceCounts();
  const failedPayments = usePayments({ state: 'failed' }).items;
  const hasFailedPayment = failedPayments.length > 0;
  const cache = useBusinessCache();

  return (
    <Screen
      hasTabBar
      header={<WalletHeader />}
      updatedAt={walletQuery.dataUpdatedAt}
      onRefresh={() => cache.invalidate()}
    >
      <UnconfirmedActions />
      <QueryStates
        query={walletQuery}
        skeleton={
          <>
            <SkeletonCard height={316} />
            <SkeletonList rowCount={3} />
          </>
        }
      >
        {(wallet) => (
          <>
            <BalanceWarning wallet={wallet} />
            {hasFailedPayment && (
              <FailedPaymentsCard payments={failedPayments} currentDate={wallet.currentDate} />
            )}
            <BalanceCard
              wallet={wallet}
              balancesQuery={balancesQuery}
              hasFailedPayment={hasFailedPayment}
            />
            <WalletActions />
            {waitingCount > 0 && (
              <ListCard>
                <ListRow
                  leading={
                    <IconTile
                      icon="document-text-outline"
                      tone={overdueCount > 0 ? 'warning' : 'primary'}
                    />
                  }
                  title={`${formatCount(waitingCount, 'invoice')} waiting`}
                  subtitle={
                    overdueCount > 0 ? `${overdueCount} overdue` : 'Ready to review and pay'
                  }
                  hasChevron
                  onPress={() => navigation.navigate('WaitingInvoices')}
                />
              </ListCard>
            )}
            <NextInstalmentsSection query={instalmentsQuery} currentDate={wallet.currentDate} />
            <RecentActivitySection query={activityQuery} currentDate={wallet.currentDate} />
          </>
        )}
      </QueryStates>
    </Screen>
  );
}
