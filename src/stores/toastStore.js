import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

/** Shows a brief message, replacing the current one. */
export function showToast(message, { tone = 'success' } = {}) {
  useToastStore.setState({ toast: { message, tone } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
