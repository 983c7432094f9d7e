// The library's own mock shows every modal at all times. This one follows `present` and `dismiss`.
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

interface ModalProps {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  onChange: (index: number) => void;
  children: ReactNode;
}

export function BottomSheetModal({
  ref,
  onChange,
  children,
}: ModalProps): ReactNode {
  const [index, setIndex] = useState(-1);

  function snapToIndex(nextIndex: number): void {
    setIndex(nextIndex);
    onChange(nextIndex);
  }

  useImperativeHandle(ref, () => ({
    present: () => snapToIndex(0),
    dismiss: () => snapToIndex(-1),
  }));
  return index >= 0 && <View>{children}</View>;
}
