import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { formatAccountNumber, formatBsb } from '../../utils/identifiers';

/** The account that a payment will go to. */
export function PayeeCard({ bsb, accountNumber, payeeCheck }) {
  const isKnownAccount = payeeCheck?.status === 'same';
  return (
    <ListCard>
      <ListRow
        leading={<Icon name="business-outline" size={24} color="primary" />}
        overline="BSB and account"
        title={`${formatBsb(bsb)} · ${formatAccountNumber(accountNumber)}`}
        subtitle={isKnownAccount && 'Same account as last time'}
      />
    </ListCard>
  );
}
