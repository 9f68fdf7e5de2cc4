import { StyleSheet, View } from 'react-native';

import { layoutTokens } from '../styles/layoutTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { formatAccountNumber, formatBsb } from '../utils/identifiers';
import { AdaptiveRow } from './AdaptiveRow';
import { AppText } from './AppText';
import { Notice } from './Notice';

function BankAccount({ label, bsb, accountNumber, color }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible style={styles.account}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="calloutStrong" color={color} isTabular>
        BSB {formatBsb(bsb)}
      </AppText>
      <AppText variant="calloutStrong" color={color} isTabular>
        {formatAccountNumber(accountNumber)}
      </AppText>
    </View>
  );
}

/** Compares the bank details with those last paid. `children` follows the comparison. */
export function BankChangeNotice({
  supplierName,
  payeeCheck,
  bsb,
  accountNumber,
  previousLabel = 'Last paid to',
  currentLabel = 'This invoice',
  children,
}) {
  const styles = useThemedStyles(createStyles);

  if (payeeCheck?.status === 'same') {
    return <Notice tone="success" message="Same account as last time" />;
  }
  if (payeeCheck?.status !== 'changed') {
    return null;
  }
  return (
    <Notice
      tone="danger"
      icon="warning"
      title="These bank details have changed."
      message={`Scammers alter real invoices. Before you pay, phone ${supplierName || 'the supplier'} on a number you already know, not one on this invoice.`}
    >
      <AdaptiveRow minItemWidth={118} gap={8} style={styles.comparison}>
        <BankAccount
          label={previousLabel}
          bsb={payeeCheck.previousBsb}
          accountNumber={payeeCheck.previousAccountNumber}
        />
        <BankAccount label={currentLabel} bsb={bsb} accountNumber={accountNumber} color="danger" />
      </AdaptiveRow>
      {children}
    </Notice>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    comparison: { marginTop: 10 },
    account: {
      padding: 10,
      borderRadius: layoutTokens.radius.input,
      backgroundColor: palette.surface,
    },
  });
