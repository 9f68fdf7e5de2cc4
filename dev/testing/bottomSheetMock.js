import { useEffect, useImperativeHandle, useState } from 'react';
import { ScrollView } from 'react-native';

const modalRefs = new Set();
const modalControls = { dismissAll: () => modalRefs.forEach((ref) => ref.current.dismiss()) };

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
  useEffect(() => {
    modalRefs.add(ref);
    return () => modalRefs.delete(ref);
  }, [ref]);
  return isPresented ? children : null;
}

export function BottomSheetModalProvider({ children }) {
  return children;
}

export function useBottomSheetModal() {
  return modalControls;
}

export function BottomSheetBackdrop() {
  return null;
}

export const BottomSheetScrollView = ScrollView;
