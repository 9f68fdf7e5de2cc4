import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryStates } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/SkeletonList';
import { useAddCardAction } from '../../hooks/useAddCardAction';
import { useCards, useRemoveCard } from '../../hooks/useCards';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { showToast } from '../../stores/toastStore';
import { describeCard, describeCardExpiry, isCardExpired } from '../../utils/walletSummaries';
import { CardsUnavailableState } from './CardsUnavailableState';
import { WalletLoader } from './WalletLoader';

function isRefillCard(card, wallet) {
  return wallet.autoRefillOn && card?.id === wallet.refillCardId;
}

function CardList({ cards, wallet, onRemove }) {
  const { canMoveMoney } = useSession();
  const isOnline = useIsOnline();

  return (
    <>
      <ListCard>
        {cards.map((card) => (
          <ListRow
            key={card.id}
            leading={
              <IconTile
                icon="card-outline"
                tone={isCardExpired(card, wallet.currentDate) ? 'neutral' : 'primary'}
              />
            }
            title={describeCard(card)}
            subtitle={
              describeCardExpiry(card, wallet.currentDate) +
              (isRefillCard(card, wallet) ? ' · Auto\u00A0refill' : '')
            }
            trailing={
              <IconButton
                icon="trash-outline"
                color="textSecondary"
                label={`Remove ${describeCard(card)}`}
                disabled={!canMoveMoney || !isOnline}
                onPress={() => onRemove(card)}
                style={styles.removeButton}
              />
            }
          />
        ))}
      </ListCard>
      <Notice icon="lock-closed" message="Billwren never sees or stores your full card number." />
    </>
  );
}

function SavedCards({ wallet, screenProps }) {
  const query = useCards();
  const { addCard, isPending, error, disabledReason } = useAddCardAction();
  const removal = useRemoveCard();
  // The card outlives `isVisible`, so that the dialog keeps its text while it closes.
  const [dialog, setDialog] = useState({ isVisible: false, card: null });
  const closeDialog = () => setDialog((current) => ({ ...current, isVisible: false }));

  function openDialog(card) {
    removal.reset();
    setDialog({ isVisible: true, card });
  }

  function handleRemoved() {
    closeDialog();
    showToast('Card removed');
  }

  const footer = (
    <>
      {error && <Notice tone="danger" message={error.message} />}
      <Button
        label="Add a card"
        icon="add"
        disabled={Boolean(disabledReason)}
        isLoading={isPending}
        onPress={addCard}
      />
    </>
  );

  return (
    <Screen
      {...screenProps}
      updatedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
      footer={query.data && wallet.areCardsAvailable && footer}
      footerNote={disabledReason}
    >
      <QueryStates
        query={query}
        skeleton={<SkeletonList rowCount={2} />}
        isEmpty={({ items }) => items.length === 0}
        empty={
          wallet.areCardsAvailable ? (
            <EmptyState
              icon="card-outline"
              title="No saved cards"
              message="Save a card to top up in one tap, and to use auto refill."
            />
          ) : (
            <CardsUnavailableState />
          )
        }
      >
        {({ items }) => <CardList cards={items} wallet={wallet} onRemove={openDialog} />}
      </QueryStates>
      <ConfirmDialog
        isVisible={dialog.isVisible}
        title={dialog.card && `Remove ${describeCard(dialog.card)}?`}
        message={
          isRefillCard(dialog.card, wallet)
            ? 'Auto refill uses this card, so removing it switches auto refill off.'
            : 'You can add it again at any time.'
        }
        confirmLabel="Remove card"
        cancelLabel="Keep card"
        isDestructive
        isLoading={removal.isPending}
        errorMessage={removal.error?.message}
        onConfirm={() => removal.mutate(dialog.card.id, { onSuccess: handleRemoved })}
        onCancel={closeDialog}
      />
    </Screen>
  );
}

export function SavedCardsScreen() {
  return <WalletLoader title="Saved cards">{(loaded) => <SavedCards {...loaded} />}</WalletLoader>;
}

const styles = StyleSheet.create({
  removeButton: { marginHorizontal: -10 },
});
