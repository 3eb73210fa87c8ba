import { type ReactElement, useState } from 'react';

import { useWrite } from '@/hooks/use-write';
import type { Write } from '@/store/outbox/operation';

import { EditLayout, type EditLayoutProps } from './edit-layout';

interface EditScreenProps extends Pick<EditLayoutProps, 'title' | 'description' | 'isDirty' | 'children'> {
  /** Returns null when the input is invalid. */
  buildWrite: () => Write | null | Promise<Write | null>;
}

/** Saves one write and goes back. */
export function EditScreen({ buildWrite, ...layoutProps }: EditScreenProps): ReactElement {
  const { write, isWriting, errorMessage } = useWrite();
  const [isSaved, setIsSaved] = useState(false);

  async function saveChange(): Promise<void> {
    const change = await buildWrite();
    if (change !== null) setIsSaved(await write(change));
  }

  return (
    <EditLayout
      {...layoutProps}
      isSaving={isWriting}
      isSaved={isSaved}
      errorMessage={errorMessage}
      onSave={saveChange}
    />
  );
}
