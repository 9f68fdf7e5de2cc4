import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesContext';
import { requestRoute } from '../stores/pendingRouteStore';
import { switchBusiness } from '../stores/sessionStore';
import { getNotificationRoute } from '../utils/notificationRoutes';
import { useBusinessCache } from './useBusinessQuery';
import { useMarkNotificationRead } from './useNotifications';
import { useSession } from './useSession';
import { useUserQuery } from './useUserQuery';

/**
 * Registers the phone for pushes; `data` is 'registered', 'denied' or 'unavailable'. As a query it runs
 * again on reconnect and on return to the foreground, which picks up a changed permission or token.
 */
export function usePushRegistration(options) {
  const { pushService } = useServices();
  return useUserQuery('/me/push-token', {
    fetchData: (api) => pushService.register(api),
    meta: { isPersisted: false },
    ...options,
  });
}

/** Opens a tapped push in its own business, and refreshes the inbox when one arrives. */
export function usePushNotifications() {
  const { pushService } = useServices();
  const { businesses } = useSession();
  const cache = useBusinessCache();
  const markRead = useMarkNotificationRead();
  usePushRegistration();

  const handlePush = useEffectEvent(({ data, wasTapped }) => {
    if (!wasTapped) {
      cache.invalidate('/notifications');
    } else if (businesses.some(({ id }) => id === data.businessId)) {
      switchBusiness(data.businessId);
      requestRoute(getNotificationRoute(data) ?? { name: 'Inbox' });
      markRead.mutate({ id: data.notificationId, businessId: data.businessId });
    }
  });

  useEffect(() => pushService.onReceive((push) => handlePush(push)), [pushService]);
}
