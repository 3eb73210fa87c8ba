import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useWrite } from '@/hooks/use-write';
import type { Write } from '@/store/outbox/operation';

interface EditScreenProps {
  title: string;
  description: string;
  isDirty: boolean;
  /** Returns null when the input is invalid. */
  buildWrite: () => Write | null | Promise<Write | null>;
  children: ReactNode;
}

/** Saves one write and goes back; asks before discarding a change. */
export function EditScreen({
  title,
  description,
  isDirty,
  buildWrite,
  children,
}: EditScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { write, isWriting, errorMessage } = useWrite();
  const [isSaved, setIsSaved] = useState(false);

  // Going back in an effect lets DiscardGuard release the screen first.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function saveChange(): Promise<void> {
    const change = await buildWrite();
    if (change !== null) setIsSaved(await write(change));
  }

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <Button label={t('common.save')} disabled={!isDirty} isLoading={isWriting} onPress={saveChange} />
      }
    >
      <AppText color="textSecondary">{description}</AppText>
      {children}
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <DiscardGuard hasUnsavedChanges={isDirty && !isSaved} />
    </Screen>
  );
}
