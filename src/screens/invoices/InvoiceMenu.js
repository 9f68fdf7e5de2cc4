import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../context/ServicesContext';
import { useCloseInvoice } from '../../hooks/useInvoices';
import { removeDraft } from '../../stores/invoiceDraftStore';
import { showToast } from '../../stores/toastStore';

const PAID_ELSEWHERE = {
  action: 'mark-paid-externally',
  label: 'Mark as paid elsewhere',
  subtitle: 'You paid it another way',
  icon: 'checkmark-done',
  tone: 'primary',
  question: 'Mark as paid elsewhere?',
  consequence: "It leaves your waiting list and no money moves. You can't pay it here afterwards.",
  result: 'Marked as paid elsewhere',
};

const DISCARD = {
  action: 'discard',
  label: 'Discard invoice',
  subtitle: "It's a duplicate or isn't yours to pay",
  icon: 'trash-outline',
  tone: 'danger',
  question: 'Discard this invoice?',
  consequence: "It leaves your waiting list and won't be paid. You can't undo this.",
  result: 'Invoice discarded',
};

/** Opens from a header icon or, with `isInline`, from a labelled button. */
export function InvoiceMenu({ draft, isInline }) {
  const navigation = useNavigation();
  const { invoiceFiles } = useServices();
  const closeInvoice = useCloseInvoice();
  const [isVisible, setIsVisible] = useState(false);
  const [choice, setChoice] = useState(null);
  const { invoiceId } = draft;

  function openMenu() {
    closeInvoice.reset();
    // An invoice that only this phone holds has no record to mark as paid.
    setChoice(invoiceId ? null : DISCARD);
    setIsVisible(true);
  }

  function leaveReview() {
    setIsVisible(false);
    showToast(choice.result);
    navigation.goBack();
    removeDraft(draft.id, invoiceFiles);
  }

  function confirmChoice() {
    if (invoiceId) {
      closeInvoice.mutate({ invoiceId, action: choice.action }, { onSuccess: leaveReview });
    } else {
      leaveReview();
    }
  }

  return (
    <>
      {isInline ? (
        <Button variant="secondary" label="Discard or mark as paid" onPress={openMenu} />
      ) : (
        <IconButton icon="ellipsis-horizontal" label="Invoice options" onPress={openMenu} />
      )}
      <Sheet
        isVisible={isVisible}
        isDismissible={!closeInvoice.isPending}
        title={choice?.question ?? 'Not paying this here?'}
        onClose={() => setIsVisible(false)}
      >
        {choice ? (
          <>
            <AppText color="textSecondary" align="center">
              {choice.consequence}
            </AppText>
            {closeInvoice.error && <Notice tone="danger" message={closeInvoice.error.message} />}
            <Button
              label={choice.label}
              variant={choice.tone}
              isLoading={closeInvoice.isPending}
              onPress={confirmChoice}
            />
          </>
        ) : (
          <ListCard>
            {[PAID_ELSEWHERE, DISCARD].map((option) => (
              <ListRow
                key={option.action}
                leading={<IconTile icon={option.icon} tone={option.tone} />}
                title={option.label}
                subtitle={option.subtitle}
                onPress={() => setChoice(option)}
              />
            ))}
          </ListCard>
        )}
        <Button
          label="Cancel"
          variant="plain"
          disabled={closeInvoice.isPending}
          onPress={() => setIsVisible(false)}
        />
      </Sheet>
    </>
  );
}
