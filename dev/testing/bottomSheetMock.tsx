// The library's own mock shows every modal at all times. This one follows `present` and `dismiss`.
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';

interface ModalProps {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  children: ReactNode;
}

export function BottomSheetModal({ ref, children }: ModalProps): ReactNode {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented && children;
}
