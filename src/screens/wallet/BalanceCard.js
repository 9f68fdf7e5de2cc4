import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { HeadlineAmount } from '../../components/HeadlineAmount';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { formatMoney } from '../../utils/money';
import { BalanceChart } from './BalanceChart';
import { NetChangeSummary } from './NetChangeSummary';
import { SectionStates } from './SectionStates';

const RANGE_OPTIONS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
];

function CoverageLine({ forecast: { scheduledCents, shortfall } }) {
  if (scheduledCents > 0 && !shortfall) {
    return (
      <AppText variant="captionStrong" color="success">
        Covers the next 30 days of payments
      </AppText>
    );
  }
  return (
    <AppText variant="caption" color="textSecondary">
      {scheduledCents > 0 ? formatMoney(scheduledCents) : 'No payments'} due in the next 30 days
    </AppText>
  );
}

export function BalanceCard({ wallet, balancesQuery, hasFailedPayment }) {
  const [dayCount, setDayCount] = useState(RANGE_OPTIONS[0].value);

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="callout" color="textSecondary">
          Wallet balance
        </AppText>
        <SegmentedControl
          isCompact
          label="Chart range"
          options={RANGE_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
        />
      </View>
      <HeadlineAmount cents={wallet.balanceCents} style={styles.balance} />
      {/* The forecast omits failed payments, so it would understate what is due. */}
      {!hasFailedPayment && <CoverageLine forecast={wallet.forecast} />}
      {wallet.pendingCents > 0 && (
        <AppText variant="captionStrong" color="primary" style={styles.pending}>
          {formatMoney(wallet.pendingCents)} pending
        </AppText>
      )}
      <View style={styles.trend}>
        <SectionStates
          query={balancesQuery}
          subject="the chart"
          skeleton={<Skeleton height={124} radius={10} />}
        >
          {({ items }) => (
            <BalanceChart
              balances={items.slice(-dayCount)}
              thresholdCents={wallet.lowThresholdCents}
            />
          )}
        </SectionStates>
      </View>
      <Divider />
      <NetChangeSummary wallet={wallet} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 10, paddingBottom: 4 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  balance: { marginTop: -2 },
  pending: { marginTop: 2 },
  trend: { marginTop: 8, marginBottom: 12 },
});
