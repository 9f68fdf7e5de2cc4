import { useImperativeHandle, useState } from 'react';
import { ScrollView } from 'react-native';

// The library's own mock shows a modal's content even when it has been dismissed.
export function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss?.();
    },
  }));
  return isPresented ? children : null;
}

export function BottomSheetModalProvider({ children }) {
  return children;
}

export function BottomSheetBackdrop() {
  return null;
}

export const BottomSheetScrollView = ScrollView;
