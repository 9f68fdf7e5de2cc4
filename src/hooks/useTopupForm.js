import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { formatAmountInput } from '../utils/money';
import { TOPUP_LIMITS, topupSchema } from '../utils/walletSchemas';
import { isCardExpired } from '../utils/walletSummaries';
import { useCards } from './useCards';
import { usePaymentSheet } from './usePaymentSheet';
import { useSession } from './useSession';
import { useCreateTopup, useUnresolvedTopup } from './useTopup';

/** State of the Card tab. A null `cardId` stands for the device payment sheet. */
export function useTopupForm({ suggestedCents, currentDate }) {
  const { canMoveMoney } = useSession();
  const paymentSheet = usePaymentSheet();
  const cardsQuery = useCards();
  const { action, createTopup, isSheetOpen, sheetError } = useCreateTopup();
  // "Check again" repeats an unresolved request, so the form must show that request's values.
  const unresolvedTopup = useUnresolvedTopup();
  const initialCents = unresolvedTopup?.amountCents ?? suggestedCents;
  const [chosenCardId, setChosenCardId] = useState(unresolvedTopup?.cardId ?? null);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(topupSchema),
    mode: 'onTouched',
    defaultValues: {
      amount: formatAmountInput(initialCents && Math.max(initialCents, TOPUP_LIMITS.minCents)),
      saveCard: unresolvedTopup?.saveCard ?? false,
    },
  });
  const amountText = useWatch({ control, name: 'amount' });

  const usableCards =
    cardsQuery.data?.items.filter((card) => !isCardExpired(card, currentDate)) ?? [];
  const defaultCard = paymentSheet.isAvailable ? undefined : usableCards[0];
  const cardId = (usableCards.find((card) => card.id === chosenCardId) ?? defaultCard)?.id ?? null;

  function getDisabledReason() {
    if (!canMoveMoney) {
      return 'Only an owner or approver can use a card.';
    }
    return cardId || paymentSheet.isAvailable
      ? null
      : `Set up ${paymentSheet.name}, or use bank transfer.`;
  }

  function submitValues({ amount, saveCard }) {
    Keyboard.dismiss();
    createTopup({ amountCents: amount, cardId, saveCard });
  }

  return {
    action,
    control,
    cardsQuery,
    cardId,
    paymentSheet,
    isSheetOpen,
    sheetError,
    amountCents: topupSchema.shape.amount.safeParse(amountText).data,
    disabledReason: getDisabledReason(),
    isReadOnly: !canMoveMoney || action.isPending || action.isUnconfirmed,
    chooseCard: setChosenCardId,
    chooseAmount: (cents) => setValue('amount', formatAmountInput(cents), { shouldValidate: true }),
    submitForm: handleSubmit(submitValues),
  };
}
