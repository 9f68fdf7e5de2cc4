import { useController } from 'react-hook-form';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { useAddCardAction } from '../../hooks/useAddCardAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSession } from '../../hooks/useSession';
import { CardRadioRow } from './CardRadioRow';
import { SectionStates } from './SectionStates';

function CardOptions({ cards, currentDate, selectedId, disabled, onSelect }) {
  if (cards.length === 0) {
    return (
      <ListCard>
        <ListRow
          leading={<IconTile icon="card-outline" tone="neutral" />}
          title="No saved cards"
          subtitle="Add one to use auto refill"
        />
      </ListCard>
    );
  }
  return (
    <ListCard role="radiogroup" aria-label="Card to charge">
      {cards.map((card) => (
        <CardRadioRow
          key={card.id}
          card={card}
          currentDate={currentDate}
          isSelected={card.id === selectedId}
          disabled={disabled}
          onPress={() => onSelect(card.id)}
        />
      ))}
    </ListCard>
  );
}

function AddCardButton({ onAdded }) {
  const { addCard, isPending, error, disabledReason } = useAddCardAction(onAdded);
  return (
    <>
      {error && <Notice tone="danger" message={error.message} />}
      <Button
        variant="secondary"
        icon="add"
        label="Add a card"
        disabled={Boolean(disabledReason)}
        isLoading={isPending}
        onPress={addCard}
      />
      {disabledReason && (
        <AppText variant="caption" color="textSecondary" align="center">
          {disabledReason}
        </AppText>
      )}
    </>
  );
}

export function RefillCardPicker({ control, cardsQuery, currentDate }) {
  const { canMoveMoney } = useSession();
  const { field, fieldState } = useController({ control, name: 'cardId' });
  useAnnouncement(fieldState.error?.message);

  return (
    <>
      <SectionHeader variant="label" title="Card to charge" />
      <SectionStates
        query={cardsQuery}
        subject="your saved cards"
        skeleton={<SkeletonList rowCount={1} />}
      >
        {({ items }) => (
          <CardOptions
            cards={items}
            currentDate={currentDate}
            selectedId={field.value}
            disabled={!canMoveMoney}
            onSelect={field.onChange}
          />
        )}
      </SectionStates>
      {fieldState.error && (
        <AppText role="alert" variant="caption" color="danger">
          {fieldState.error.message}
        </AppText>
      )}
      {canMoveMoney && <AddCardButton onAdded={(card) => field.onChange(card.id)} />}
    </>
  );
}
