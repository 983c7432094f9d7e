import { useCallback, useState } from 'react';

export interface Disclosure<Value = void> {
  isOpen: boolean;
  /** The value last passed to `open`. It outlasts `close`, for the closing animation. */
  value: Value | undefined;
  open: (value: Value) => void;
  close: () => void;
}

/** Holds the open state of a sheet or dialog. */
export function useDisclosure<Value = void>(): Disclosure<Value> {
  const [isOpen, setIsOpen] = useState(false);
  const [value, setValue] = useState<Value>();
  const open = useCallback((nextValue: Value) => {
    setValue(() => nextValue);
    setIsOpen(true);
  }, []);
  const close = useCallback(() => setIsOpen(false), []);
  return { isOpen, value, open, close };
}
