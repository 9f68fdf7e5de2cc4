import { useMutation } from '@tanstack/react-query';
import * as Clipboard from 'expo-clipboard';

import { showToast } from '../stores/toastStore';
import { playSelectionHaptic } from '../utils/haptics';

/** `copyText(text, label)` reports its result in a toast that names `label`. */
export function useClipboard() {
  const { mutate } = useMutation({
    mutationFn: ({ text }) => Clipboard.setStringAsync(text),
    onSuccess: (_result, { label }) => {
      playSelectionHaptic();
      showToast(`${label} copied`);
    },
    onError: () => showToast("We couldn't copy that. Try again.", { tone: 'danger' }),
  });
  return { copyText: (text, label) => mutate({ text, label }) };
}
