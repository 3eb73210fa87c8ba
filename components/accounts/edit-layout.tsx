import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export interface EditLayoutProps {
  title: string;
  description: string;
  isDirty: boolean;
  isSaving: boolean;
  isSaved: boolean;
  errorMessage: string | undefined;
  onSave: () => unknown;
  children: ReactNode;
}

/** Goes back once `isSaved` is true; asks before discarding a change. */
export function EditLayout({
  title,
  description,
  isDirty,
  isSaving,
  isSaved,
  errorMessage,
  onSave,
  children,
}: EditLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // Going back in an effect lets DiscardGuard release the screen first.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={<Button label={t('common.save')} disabled={!isDirty} isLoading={isSaving} onPress={onSave} />}
    >
      <AppText color="textSecondary">{description}</AppText>
      {children}
      <ErrorNotice message={errorMessage} />
      <DiscardGuard hasUnsavedChanges={isDirty && !isSaved} />
    </Screen>
  );
}
