import { Fragment, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { IconButton } from '../../components/IconButton';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { ListCardItem } from '../../components/ListCardItem';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonList } from '../../components/SkeletonList';
import { TabHeader } from '../../components/TabHeader';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePayments } from '../../hooks/usePayments';
import { layoutTokens } from '../../styles/layoutTokens';
import { formatMoney } from '../../utils/money';
import { buildPaymentListItems, describePayment, PAYMENT_BADGES } from '../../utils/payments';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 200;
const STATE_OPTIONS = [
  { value: undefined, label: 'All' },
  ...Object.entries(PAYMENT_BADGES).map(([value, { label }]) => ({ value, label })),
];

export function PaymentListScreen({ navigation }) {
  const [state, setState] = useState();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const query = usePayments({ state, search });
  const currentDate = useCurrentDate();
  const listItems = useMemo(
    () => buildPaymentListItems(query.items, currentDate),
    [query.items, currentDate],
  );

  const openCapture = () => navigation.navigate('InvoiceCapture');

  function clearFilters() {
    setState(undefined);
    setSearchText('');
  }

  function renderItem({ item }) {
    if (item.type === 'title') {
      return <SectionHeader title={item.title} variant="label" style={styles.sectionTitle} />;
    }
    const { payment, isFirst, isLast } = item;
    return (
      <ListCardItem isFirst={isFirst} isLast={isLast}>
        <ListRow
          leading={<InitialsAvatar name={payment.supplierName} />}
          title={payment.supplierName}
          subtitle={describePayment(payment, currentDate)}
          value={formatMoney(payment.totalCents)}
          badge={<Badge {...PAYMENT_BADGES[payment.state]} />}
          onPress={() => navigation.navigate('PaymentDetail', { paymentId: payment.id })}
        />
      </ListCardItem>
    );
  }

  const header = (
    <TabHeader
      title="Payments"
      action={
        <IconButton icon="add" variant="filled" label="Pay an invoice" onPress={openCapture} />
      }
    >
      <SearchField
        placeholder="Search by supplier"
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FilterChips
        label="Filter by state"
        options={STATE_OPTIONS}
        value={state}
        onChange={setState}
        style={styles.filters}
      />
    </TabHeader>
  );

  return (
    <Screen header={header} hasTabBar isScrollable={false} updatedAt={query.dataUpdatedAt}>
      <PagedList
        key={`${state}/${search}`}
        query={query}
        data={listItems}
        skeleton={<PaymentSkeletons />}
        empty={
          <NoPayments state={state} search={search} onClear={clearFilters} onAdd={openCapture} />
        }
        contentContainerStyle={styles.list}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
      />
    </Screen>
  );
}

function NoPayments({ state, search, onClear, onAdd }) {
  if (!state && !search) {
    return (
      <EmptyState
        icon="receipt-outline"
        title="No payments yet"
        message="Snap or upload a supplier's invoice, then pay it in full or in instalments."
        actionLabel="Pay an invoice"
        onAction={onAdd}
      />
    );
  }
  const kind = state ? `${PAYMENT_BADGES[state].label.toLowerCase()} payments` : 'payments';
  return (
    <EmptyState
      icon={search ? 'search-outline' : 'funnel-outline'}
      tone="neutral"
      title={`No ${kind} found`}
      message={search ? `Nothing matches “${search}”.` : 'Try another filter.'}
      actionLabel="Show all payments"
      onAction={onClear}
    />
  );
}

function PaymentSkeletons() {
  return [2, 4].map((rowCount) => (
    <Fragment key={rowCount}>
      <Skeleton width={84} height={12} style={styles.titleSkeleton} />
      <SkeletonList rowCount={rowCount} />
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  filters: { marginHorizontal: -layoutTokens.gutter, marginVertical: -6 },
  list: { paddingTop: 0 },
  sectionTitle: { paddingTop: 14, paddingBottom: 8 },
  titleSkeleton: { marginTop: 14 },
});
