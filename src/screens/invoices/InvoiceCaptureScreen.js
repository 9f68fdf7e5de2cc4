import { StyleSheet, View } from 'react-native';
import uuid from 'react-native-uuid';

import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { useWaitingInvoices } from '../../hooks/useInvoices';
import { layoutTokens } from '../../styles/layoutTokens';
import { CaptureOptions } from './CaptureOptions';
import { WaitingInvoiceList } from './WaitingInvoiceList';

export function InvoiceCaptureScreen({ navigation }) {
  const query = useWaitingInvoices();
  const openDraft = (draftId) => navigation.navigate('InvoiceReview', { draftId });

  return (
    <Screen
      header={<StackHeader title="Pay an invoice" step={1} />}
      isScrollable={false}
      updatedAt={query.dataUpdatedAt}
    >
      <WaitingInvoiceList
        query={query}
        header={
          <View style={styles.header}>
            <CaptureOptions onQueued={openDraft} onEnterDetails={() => openDraft(uuid.v4())} />
            <SectionHeader title="Waiting for you" />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: layoutTokens.gap, paddingBottom: layoutTokens.gap },
});
