import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import uuid from 'react-native-uuid';

import { ListCardItem } from '../../components/ListCardItem';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { useLocalDrafts, useWaitingInvoices } from '../../hooks/useInvoices';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { retryDrafts } from '../../stores/invoiceDraftStore';
import { layoutTokens, listContentStyle } from '../../styles/layoutTokens';
import { CaptureOptions } from './CaptureOptions';
import { LocalDraftRow } from './LocalDraftRow';
import { WaitingInvoiceRow } from './WaitingInvoiceRow';
import { WaitingListStatus } from './WaitingListStatus';

export function InvoiceCaptureScreen({ navigation }) {
  const query = useWaitingInvoices();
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
    <Screen
      header={<StackHeader title="Pay an invoice" step={1} />}
      isScrollable={false}
      updatedAt={query.dataUpdatedAt}
    >
      <FlashList
        data={rows}
        keyExtractor={(item) => item.id}
        renderItem={renderRow}
        contentContainerStyle={listContentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={query.loadMore}
        ListHeaderComponent={
          <View style={styles.header}>
            <CaptureOptions onQueued={openDraft} onEnterDetails={() => openDraft(uuid.v4())} />
            <SectionHeader title="Waiting for you" />
          </View>
        }
        ListFooterComponent={<WaitingListStatus query={query} hasRows={rows.length > 0} />}
        {...refreshProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: layoutTokens.gap, paddingBottom: layoutTokens.gap },
});
