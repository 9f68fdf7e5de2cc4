import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useCards } from '../../hooks/useCards';
import { useSession } from '../../hooks/useSession';
import { useUpdateAutoRefill } from '../../hooks/useWallet';
import { formatAmountInput, formatRoundMoney } from '../../utils/money';
import { autoRefillSchema } from '../../utils/walletSchemas';
import { describeCard, isCardExpired } from '../../utils/walletSummaries';
import { CardsUnavailableState } from './CardsUnavailableState';
import { FormAmountField } from './FormAmountField';
import { FormSwitchRow } from './FormSwitchRow';
import { RefillCardPicker } from './RefillCardPicker';
import { WalletLoader } from './WalletLoader';
import { WalletSettingsForm } from './WalletSettingsForm';

function describeSettings(settings, cards, balanceCents) {
  if (!settings) {
    return 'Choose both amounts and a card, and we will top up your wallet for you.';
  }
  if (!settings.autoRefillOn) {
    return 'Auto refill is off. Switch it on and we will top up from a saved card whenever your balance runs low.';
  }
  const card = cards?.find(({ id }) => id === settings.cardId);
  const sentence = `When your balance falls below ${formatRoundMoney(settings.trigger)}, we will add ${formatRoundMoney(settings.amount)} from your ${card ? describeCard(card) : 'saved card'}.`;
  return balanceCents < settings.trigger
    ? `${sentence} It is below that now, so saving can charge your card straight away.`
    : sentence;
}

function findOnlyUsableCardId(cards = [], currentDate) {
  const usableCards = cards.filter((card) => !isCardExpired(card, currentDate));
  return usableCards.length === 1 ? usableCards[0].id : null;
}

function AutoRefillForm({ wallet, screenProps }) {
  const { canMoveMoney } = useSession();
  const cardsQuery = useCards();
  const mutation = useUpdateAutoRefill();
  const form = useForm({
    resolver: zodResolver(autoRefillSchema),
    mode: 'onTouched',
    values: {
      autoRefillOn: wallet.autoRefillOn,
      trigger: formatAmountInput(wallet.refillTriggerCents || null),
      amount: formatAmountInput(wallet.refillAmountCents || null),
      cardId:
        wallet.refillCardId ?? findOnlyUsableCardId(cardsQuery.data?.items, wallet.currentDate),
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const values = useWatch({ control });
  const settings = autoRefillSchema.safeParse(values).data;

  // Switching off keeps the saved amounts and card, ready for switching on again.
  function buildBody({ autoRefillOn, trigger, amount, cardId }) {
    return {
      autoRefillOn,
      refillTriggerCents: trigger ?? wallet.refillTriggerCents,
      refillAmountCents: amount ?? wallet.refillAmountCents,
      refillCardId: cardId ?? wallet.refillCardId,
    };
  }

  return (
    <WalletSettingsForm
      form={form}
      mutation={mutation}
      buildBody={buildBody}
      savedMessage="Auto refill saved"
      screenProps={screenProps}
    >
      <ListCard>
        <FormSwitchRow
          control={control}
          name="autoRefillOn"
          icon="sync-outline"
          title="Auto refill"
          subtitle="Up to 3 times a day"
          disabled={!canMoveMoney}
        />
      </ListCard>
      <Notice message={describeSettings(settings, cardsQuery.data?.items, wallet.balanceCents)} />
      {values.autoRefillOn && (
        <>
          <FormAmountField
            control={control}
            name="trigger"
            deps={values.amount ? ['amount'] : undefined}
            label="When the balance falls below"
            editable={canMoveMoney}
          />
          <FormAmountField
            control={control}
            name="amount"
            label="Add this amount"
            editable={canMoveMoney}
          />
          <RefillCardPicker
            control={control}
            cardsQuery={cardsQuery}
            currentDate={wallet.currentDate}
          />
        </>
      )}
    </WalletSettingsForm>
  );
}

export function AutoRefillScreen() {
  return (
    <WalletLoader title="Auto refill">
      {({ wallet, screenProps }) =>
        wallet.areCardsAvailable || wallet.autoRefillOn ? (
          <AutoRefillForm wallet={wallet} screenProps={screenProps} />
        ) : (
          <Screen {...screenProps}>
            <CardsUnavailableState />
          </Screen>
        )
      }
    </WalletLoader>
  );
}
