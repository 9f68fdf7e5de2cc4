import { useState } from 'react';

import { MoneyActionButton } from '../../components/MoneyActionButton';
import { MoneyActionNotice } from '../../components/MoneyActionNotice';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useTopupForm } from '../../hooks/useTopupForm';
import { formatMoney } from '../../utils/money';
import { TOPUP_LIMITS } from '../../utils/walletSchemas';
import { BankTransferDetails } from './BankTransferDetails';
import { CardsUnavailableState } from './CardsUnavailableState';
import { TopupFields } from './TopupFields';
import { TopupResult } from './TopupResult';
import { WalletLoader } from './WalletLoader';

const TAB_OPTIONS = [
  { value: 'card', label: 'Card' },
  { value: 'bank', label: 'Bank transfer' },
];

function TopupFooter({ form }) {
  return (
    <>
      <MoneyActionNotice action={form.action} />
      {form.sheetError && <Notice tone="danger" message={form.sheetError.message} />}
      <MoneyActionButton
        action={form.action}
        label={form.amountCents ? `Add ${formatMoney(form.amountCents)}` : 'Add funds'}
        disabled={Boolean(form.disabledReason) || form.isSheetOpen}
        onPress={form.submitForm}
      />
    </>
  );
}

function AddFundsTabs({ wallet, screenProps, suggestedCents, initialTab }) {
  const [tab, setTab] = useState(suggestedCents > TOPUP_LIMITS.maxCents ? 'bank' : initialTab);
  const form = useTopupForm({ suggestedCents, currentDate: wallet.currentDate });
  const hasCardForm = tab === 'card' && wallet.areCardsAvailable;

  if (form.action.result) {
    return (
      <TopupResult
        createdEntry={form.action.result}
        screenProps={screenProps}
        onRetry={form.action.resetStatus}
      />
    );
  }
  return (
    <Screen
      {...screenProps}
      footer={hasCardForm && <TopupFooter form={form} />}
      footerNote={form.disabledReason}
    >
      <SegmentedControl
        label="Way to add funds"
        options={TAB_OPTIONS}
        value={tab}
        onChange={setTab}
      />
      {hasCardForm && <TopupFields form={form} wallet={wallet} />}
      {tab === 'card' && !wallet.areCardsAvailable && (
        <CardsUnavailableState onUseBankTransfer={() => setTab('bank')} />
      )}
      {tab === 'bank' && <BankTransferDetails suggestedCents={suggestedCents} />}
    </Screen>
  );
}

export function AddFundsScreen({ route }) {
  const { amountCents, tab = 'card' } = route.params ?? {};
  return (
    <WalletLoader title="Add funds">
      {(loaded) => <AddFundsTabs {...loaded} suggestedCents={amountCents} initialTab={tab} />}
    </WalletLoader>
  );
}
