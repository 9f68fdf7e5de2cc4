import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListCardItem } from '../../components/ListCardItem';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { StackHeader } from '../../components/StackHeader';
import { useServices } from '../../context/ServicesContext';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
} from '../../hooks/useNotifications';
import { usePushRegistration } from '../../hooks/usePushNotifications';
import { showToast } from '../../stores/toastStore';
import { getNotificationRoute } from '../../utils/notificationRoutes';
import { NotificationRow } from './NotificationRow';

function buildSectionRows(title, notifications) {
  const rows = notifications.map((notification, index) => ({
    key: notification.id,
    notification,
    isFirst: index === 0,
    isLast: index === notifications.length - 1,
  }));
  return rows.length > 0 ? [{ key: title, title }, ...rows] : [];
}

function PushDeniedNotice() {
  const { systemSettings } = useServices();
  const registration = usePushRegistration({ refetchOnMount: false });
  return (
    registration.data === 'denied' && (
      <Notice
        icon="notifications-off-outline"
        title="Notifications are off."
        message="Everything still arrives here."
        actionLabel="Turn them on in Settings"
        onAction={systemSettings.openSettings}
        style={styles.notice}
      />
    )
  );
}

export function InboxScreen({ navigation }) {
  const query = useNotifications();
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();
  const rows = [
    ...buildSectionRows(
      'Needs you',
      query.items.filter((item) => item.needsAction),
    ),
    ...buildSectionRows(
      'Updates',
      query.items.filter((item) => !item.needsAction),
    ),
  ];

  function openNotification(notification) {
    if (!notification.readAt) {
      markRead.mutate(notification);
    }
    const route = getNotificationRoute(notification);
    if (route) {
      navigation.navigate(route.name, route.params);
    }
  }

  function handleMarkAllRead() {
    markAllRead.mutate(undefined, {
      onError: (error) => showToast(error.message, { tone: 'danger' }),
    });
  }

  function renderRow({ item, index }) {
    if (item.title) {
      return (
        <SectionHeader
          title={item.title}
          variant="label"
          style={[styles.section, index > 0 && styles.laterSection]}
        />
      );
    }
    return (
      <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
        <NotificationRow
          notification={item.notification}
          onPress={() => openNotification(item.notification)}
        />
      </ListCardItem>
    );
  }

  const markAllButton = query.unreadCount > 0 && (
    <IconButton
      icon="checkmark-done"
      label="Mark all as read"
      color="primary"
      onPress={handleMarkAllRead}
    />
  );

  return (
    <Screen
      header={<StackHeader title="Inbox" action={markAllButton} />}
      isScrollable={false}
      updatedAt={query.dataUpdatedAt}
    >
      <PagedList
        query={query}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.title ? 'heading' : 'notification')}
        ListHeaderComponent={PushDeniedNotice}
        skeleton={<SkeletonList rowCount={5} />}
        empty={
          <>
            <PushDeniedNotice />
            <EmptyState
              icon="notifications-outline"
              title="You're all caught up"
              message="We'll tell you here when a payment, an invoice or your balance needs you."
              actionLabel="Back to wallet"
              onAction={() => navigation.popTo('Tabs', { screen: 'Wallet' })}
            />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: 12 },
  section: { paddingBottom: 10 },
  laterSection: { paddingTop: 20 },
});
