import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SignOutDialog } from '../../components/SignOutDialog';
import { StackHeader } from '../../components/StackHeader';
import { TabHeader } from '../../components/TabHeader';
import { TextButton } from '../../components/TextButton';
import { useBusinesses } from '../../hooks/useBusinesses';
import { useSession } from '../../hooks/useSession';
import { switchBusiness } from '../../stores/sessionStore';
import { playSelectionHaptic } from '../../utils/haptics';
import { formatTimestamp } from '../../utils/timestamp';
import { BusinessOption } from './BusinessOption';

/** The session always holds the list, so only the balances have a loading state. */
export function BusinessPickerScreen({ navigation }) {
  const { user, business: activeBusiness, businesses } = useSession();
  const query = useBusinesses();
  const [isSigningOut, setIsSigningOut] = useState(false);

  function openBusiness(businessId) {
    playSelectionHaptic();
    if (businessId === activeBusiness?.id) {
      navigation.popTo('Tabs', { screen: 'Wallet' });
    } else {
      switchBusiness(businessId);
    }
  }

  return (
    <Screen
      header={
        activeBusiness ? (
          <StackHeader title="Switch business" />
        ) : (
          <TabHeader title="Choose a business" />
        )
      }
      footer={
        !activeBusiness && (
          <Button label="Sign out" variant="plain" onPress={() => setIsSigningOut(true)} />
        )
      }
      updatedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
    >
      <AppText variant="callout" color="textSecondary">
        Signed in as {user.email}
      </AppText>
      {query.isError && (
        <Notice
          tone="warning"
          title="We couldn't update these balances."
          message={`Last updated: ${formatTimestamp(query.dataUpdatedAt)}.`}
          actionLabel="Try again"
          onAction={() => query.refetch()}
        />
      )}
      {businesses.map((business) => (
        <BusinessOption
          key={business.id}
          business={business}
          isBalanceLoading={query.isFetching && !query.isFetchedAfterMount}
          isActive={business.id === activeBusiness?.id}
          onPress={() => openBusiness(business.id)}
        />
      ))}
      {businesses.length === 0 && (
        <EmptyState
          icon="business-outline"
          title="No businesses"
          message="You're no longer a member of a business on Billwren. Ask its owner to have you added again."
          actionLabel="Check again"
          onAction={() => query.refetch()}
        />
      )}
      {businesses.length === 0 && (
        <TextButton
          label="Request data deletion"
          onPress={() => navigation.navigate('DataDeletion')}
        />
      )}
      <SignOutDialog isVisible={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </Screen>
  );
}
