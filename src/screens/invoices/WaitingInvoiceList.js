import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';

import { ListCardItem } from '../../components/ListCardItem';
import { useLocalDrafts } from '../../hooks/useInvoices';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { retryDrafts } from '../../stores/invoiceDraftStore';
import { listContentStyle } from '../../styles/layoutTokens';
import { LocalDraftRow } from './LocalDraftRow';
import { WaitingInvoiceRow } from './WaitingInvoiceRow';
import { WaitingListStatus } from './WaitingListStatus';

/** This phone's unsent drafts, then the unpaid invoices of `query`. `header` scrolls with them. */
export function WaitingInvoiceList({ query, header }) {
  const navigation = useNavigation();
  const drafts = useLocalDrafts();
  const refreshProps = usePullToRefresh(() => {
    retryDrafts();
    return query.refetch();
  });
  const rows = [...drafts, ...query.items];

  function openDraft(draftId) {
    navigation.navigate('InvoiceReview', { draftId });
  }

  function openInvoice({ id, paymentId }) {
    if (paymentId) {
      navigation.navigate('PaymentDetail', { paymentId });
    } else {
      navigation.navigate('InvoiceReview', { invoiceId: id });
    }
  }

  function renderRow({ item, index }) {
    return (
      <ListCardItem isFirst={index === 0} isLast={index === rows.length - 1}>
        {drafts.includes(item) ? (
          <LocalDraftRow draft={item} onPress={() => openDraft(item.id)} />
        ) : (
          <WaitingInvoiceRow invoice={item} onPress={() => openInvoice(item)} />
        )}
      </ListCardItem>
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      contentContainerStyle={listContentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={query.loadMore}
      ListHeaderComponent={header}
      ListFooterComponent={<WaitingListStatus query={query} hasRows={rows.length > 0} />}
      {...refreshProps}
    />
  );
}
