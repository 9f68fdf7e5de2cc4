import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryStates } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { StackHeader } from '../../components/StackHeader';
import { useCreateDeletionRequest, useDeletionRequest } from '../../hooks/useDeletionRequest';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { getSignOutWarnings } from '../../stores/createUserStore';
import { DeletionStatusCard } from './DeletionStatusCard';

function DeletionScope() {
  const { user } = useSession();
  return (
    <>
      <SectionHeader title="What we erase" variant="label" />
      <ListCard>
        <ListRow
          title="Your email and sign-in"
          subtitle={user.email}
          leading={<IconTile icon="person-outline" tone="danger" />}
        />
        <ListRow
          title="Your access and inbox"
          subtitle="In all your businesses"
          leading={<IconTile icon="key-outline" tone="danger" />}
        />
      </ListCard>
      <SectionHeader title="What we keep" variant="label" />
      <ListCard>
        <ListRow
          title="Business financial records"
          subtitle="Invoices, payments and wallet history stay with each business"
          leading={<IconTile icon="folder-outline" />}
        />
      </ListCard>
    </>
  );
}

export function DataDeletionScreen() {
  const query = useDeletionRequest();
  const createRequest = useCreateDeletionRequest();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog() {
    setIsConfirming(false);
    createRequest.reset();
  }

  return (
    <Screen
      header={<StackHeader title="Data deletion" />}
      footer={
        query.data === null && (
          <Button
            label="Request data deletion"
            variant="danger"
            disabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
      footerNote={isOnline ? undefined : 'Sending a request needs a connection'}
      updatedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
    >
      <QueryStates query={query} skeleton={<SkeletonList rowCount={3} />}>
        {(request) => (
          <>
            {request ? (
              <DeletionStatusCard request={request} />
            ) : (
              <AppText color="textSecondary">
                You can ask us to erase your personal data. This closes your Billwren account and
                can&apos;t be undone.
              </AppText>
            )}
            <DeletionScope />
            {!request && (
              <Notice
                title="Are you a business's only owner?"
                message="We finish once its wallet is empty and it has no open payments."
              />
            )}
          </>
        )}
      </QueryStates>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete your personal data?"
        message={[
          "You'll lose access to Billwren. This can't be undone.",
          ...getSignOutWarnings(),
        ].join(' ')}
        errorMessage={createRequest.error?.message}
        confirmLabel="Delete my data"
        cancelLabel="Keep my account"
        isDestructive
        isLoading={createRequest.isPending}
        onConfirm={() => createRequest.mutate(undefined, { onSuccess: closeDialog })}
        onCancel={closeDialog}
      />
    </Screen>
  );
}
