import { ChoiceTiles } from '../../components/ChoiceTiles';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { RadioRow } from '../../components/RadioRow';
import { SectionHeader } from '../../components/SectionHeader';
import { formatMoney, formatRoundMoney } from '../../utils/money';
import { TOPUP_LIMITS } from '../../utils/walletSchemas';
import { CardRadioRow } from './CardRadioRow';
import { FormAmountField } from './FormAmountField';
import { FormSwitchRow } from './FormSwitchRow';
import { SectionError } from './SectionError';

const QUICK_AMOUNTS = [20_000, 50_000, 100_000, 500_000].map((cents) => ({
  value: cents,
  label: formatRoundMoney(cents),
}));

function describeAmount(amountCents, balanceCents) {
  if (amountCents) {
    return `Your balance will be ${formatMoney(balanceCents + amountCents)}`;
  }
  return `From ${formatRoundMoney(TOPUP_LIMITS.minCents)} to ${formatRoundMoney(TOPUP_LIMITS.maxCents)}`;
}

export function TopupFields({ form, wallet }) {
  const { control, amountCents, cardId, cardsQuery, paymentSheet, isReadOnly } = form;
  const isSheetSelected = cardId === null && paymentSheet.isAvailable;

  return (
    <>
      <FormAmountField
        isLarge
        control={control}
        name="amount"
        label="Amount"
        hint={describeAmount(amountCents, wallet.balanceCents)}
        editable={!isReadOnly}
      />
      <ChoiceTiles
        label="Quick amounts"
        options={QUICK_AMOUNTS}
        value={amountCents}
        onChange={form.chooseAmount}
        disabled={isReadOnly}
      />
      <SectionHeader variant="label" title="Pay with" />
      <ListCard role="radiogroup" aria-label="Pay with">
        <RadioRow
          leading={
            <IconTile
              icon="phone-portrait-outline"
              tone={paymentSheet.isAvailable ? 'primary' : 'neutral'}
            />
          }
          title={paymentSheet.name}
          subtitle={
            paymentSheet.isAvailable ? 'Any card on this phone' : 'Not set up on this phone'
          }
          isSelected={isSheetSelected}
          disabled={isReadOnly || !paymentSheet.isAvailable}
          onPress={() => form.chooseCard(null)}
        />
        {cardsQuery.data?.items.map((card) => (
          <CardRadioRow
            key={card.id}
            card={card}
            currentDate={wallet.currentDate}
            isSelected={card.id === cardId}
            disabled={isReadOnly}
            onPress={() => form.chooseCard(card.id)}
          />
        ))}
      </ListCard>
      {cardsQuery.isLoadingError && <SectionError subject="your saved cards" query={cardsQuery} />}
      {isSheetSelected && (
        <ListCard>
          <FormSwitchRow
            control={control}
            name="saveCard"
            title="Save this card"
            subtitle="For next time, and for auto refill"
            disabled={isReadOnly}
          />
        </ListCard>
      )}
    </>
  );
}
