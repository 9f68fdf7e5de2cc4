import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useWaitingInvoices } from '../../hooks/useInvoices';
import { WaitingInvoiceList } from './WaitingInvoiceList';

export function WaitingInvoicesScreen({ navigation }) {
  const query = useWaitingInvoices();
  const addButton = (
    <IconButton
      variant="filled"
      icon="add"
      label="Add an invoice"
      onPress={() => navigation.navigate('InvoiceCapture')}
    />
  );

  return (
    <Screen
      header={<StackHeader title="Waiting for you" action={addButton} />}
      isScrollable={false}
      updatedAt={query.dataUpdatedAt}
    >
      <WaitingInvoiceList query={query} />
    </Screen>
  );
}
