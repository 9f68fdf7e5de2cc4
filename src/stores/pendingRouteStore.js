import { create } from 'zustand';

/** A route that a link or a push asked for, held until a navigator is ready to open it. */
export const usePendingRouteStore = create(() => ({ route: null }));

export function requestRoute(route) {
  usePendingRouteStore.setState({ route });
}

export function clearPendingRoute() {
  usePendingRouteStore.setState({ route: null });
}
