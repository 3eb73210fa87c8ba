import { useState } from 'react';

interface SheetSelection<Selection> {
  /** Outlives `isOpen`, so that a closing sheet keeps its content. */
  selection: Selection | null;
  openSheet: (selection: Selection) => void;
  sheetProps: { isOpen: boolean; onClose: () => void };
}

export function useSheetSelection<Selection>(): SheetSelection<Selection> {
  const [selection, setSelection] = useState<Selection | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(nextSelection: Selection): void {
    setSelection(nextSelection);
    setIsOpen(true);
  }

  return { selection, openSheet, sheetProps: { isOpen, onClose: () => setIsOpen(false) } };
}
