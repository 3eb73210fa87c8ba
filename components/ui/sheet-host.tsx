import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useReducer,
} from 'react';

import { Column } from './layout';

const OpenSheetCountContext = createContext<((delta: number) => void) | null>(null);

/** Renders every Sheet above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [openCount, addToOpenCount] = useReducer((count: number, delta: number) => count + delta, 0);
  return (
    <OpenSheetCountContext value={addToOpenCount}>
      <BottomSheetModalProvider>
        <Column flex={1} collapsable={false} aria-hidden={openCount > 0}>
          {children}
        </Column>
      </BottomSheetModalProvider>
    </OpenSheetCountContext>
  );
}

export function useSheetRegistration(isOpen: boolean): void {
  const addToOpenCount = useContext(OpenSheetCountContext);
  useEffect(() => {
    if (!isOpen) return undefined;
    addToOpenCount?.(1);
    return () => addToOpenCount?.(-1);
  }, [addToOpenCount, isOpen]);
}
