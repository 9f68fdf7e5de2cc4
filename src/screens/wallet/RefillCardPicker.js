import { useController } from 'react-hook-form';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { useSession } from '../../hooks/useSession';
import { CardRadioRow } from './CardRadioRow';
import { SectionError } from './SectionError';
import { useAddCardAction } from './useAddCardAction';

function CardOptions({ query, currentDate, selectedId, onSelect }) {
  const { canMoveMoney } = useSession();

  if (!query.data) {
    return query.isError || query.isPaused ? (
      <SectionError subject="your saved cards" query={query} />
    ) : (
      <LoadingState>
        <SkeletonList rowCount={1} />
      </LoadingState>
    );
  }
  if (query.data.items.length === 0) {
    return <AppText color="textSecondary">You have no saved cards yet.</AppText>;
  }
  return (
    <ListCard role="radiogroup" aria-label="Card to charge">
      {query.data.items.map((card) => (
        <CardRadioRow
          key={card.id}
          card={card}
          currentDate={currentDate}
          isSelected={card.id === selectedId}
          disabled={!canMoveMoney}
          onPress={() => onSelect(card.id)}
        />
      ))}
    </ListCard>
  );
}

export function RefillCardPicker({ control, cardsQuery, currentDate }) {
  const { field, fieldState } = useController({ control, name: 'cardId' });
  const { addCard, isPending, error, disabledReason } = useAddCardAction((card) =>
    field.onChange(card.id),
  );
  const errorMessage = error?.message ?? fieldState.error?.message;

  return (
    <>
      <SectionHeader variant="label" title="Card to charge" />
      <CardOptions
        query={cardsQuery}
        currentDate={currentDate}
        selectedId={field.value}
        onSelect={field.onChange}
      />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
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
