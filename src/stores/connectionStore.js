import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

/** While `isServerUnreachable`, the app works as it does offline, but must not blame the phone. */
export const useConnectionStore = create(() => ({ isServerUnreachable: false }));

/** `status` is a value of the connectivity service. */
export function setConnectionStatus(status) {
  useConnectionStore.setState({ isServerUnreachable: status === 'unreachable' });
  onlineManager.setOnline(status === 'online');
}
