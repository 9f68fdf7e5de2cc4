import { Portal, PortalProvider } from '@gorhom/portal';
import { createContext, use, useEffect, useImperativeHandle, useState } from 'react';
import { ScrollView } from 'react-native';

const HasProviderContext = createContext(false);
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
  if (!isPresented) {
    return null;
  }
  return use(HasProviderContext) ? <Portal>{children}</Portal> : children;
}

export function BottomSheetModalProvider({ children }) {
  return (
    <HasProviderContext value>
      <PortalProvider>{children}</PortalProvider>
    </HasProviderContext>
  );
}

export function useBottomSheetModal() {
  return modalControls;
}

export function BottomSheetBackdrop() {
  return null;
}

export const BottomSheetScrollView = ScrollView;
