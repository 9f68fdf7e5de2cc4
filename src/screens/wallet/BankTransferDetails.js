import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CopyRow } from '../../components/CopyRow';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { useSession } from '../../hooks/useSession';
import { formatAccountNumber, formatBsb } from '../../utils/identifiers';
import { formatAmountInput, formatMoney } from '../../utils/money';

export function BankTransferDetails({ suggestedCents }) {
  const { name, virtualBsb, virtualAccount, transferReference } = useSession().business;

  return (
    <>
      <View style={styles.introduction}>
        <AppText role="heading" variant="heading">
          Transfer from your bank
        </AppText>
        <AppText variant="callout" color="textSecondary">
          We add it to your wallet as soon as it arrives.
        </AppText>
      </View>
      <ListCard>
        <CopyRow label="Account name" value={name} />
        <CopyRow label="BSB" value={formatBsb(virtualBsb)} copyValue={virtualBsb} />
        <CopyRow
          label="Account number"
          value={formatAccountNumber(virtualAccount)}
          copyValue={virtualAccount}
        />
        <CopyRow label="Reference" value={transferReference} />
        {suggestedCents > 0 && (
          <CopyRow
            label="Amount needed"
            value={formatMoney(suggestedCents)}
            copyValue={formatAmountInput(suggestedCents).replaceAll(',', '')}
          />
        )}
      </ListCard>
      <Notice
        title="Include the reference."
        message="We use it to match the transfer to your wallet."
      />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 2, paddingVertical: 6 },
});
