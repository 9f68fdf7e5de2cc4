import * as Clipboard from 'expo-clipboard';

import { showToast } from '../stores/toastStore';
import { playSelectionHaptic } from '../utils/haptics';

/** Copies `text` and reports the result in a toast that names `label`. */
export async function copyToClipboard(text, label) {
  const isCopied = await Clipboard.setStringAsync(text).catch(() => false);
  if (isCopied === false) {
    showToast("We couldn't copy that. Try again.", { tone: 'danger' });
    return;
  }
  playSelectionHaptic();
  showToast(`${label} copied`);
}
