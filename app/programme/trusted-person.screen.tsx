import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { MAX_NAME_CHARACTERS, useTrustedPersonForm } from '@/hooks/use-trusted-person-form';

export function TrustedPersonScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, isDirty, hasPerson, status, savePerson, removePerson } = useTrustedPersonForm();
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);

  useEffect(() => {
    if (status === 'saved') navigation.goBack();
  }, [status, navigation]);

  function confirmRemoval(): Promise<void> {
    setIsRemovalOpen(false);
    return removePerson();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('programme.trustedPerson.title')} />}
      footer={<Button label={t('common.save')} onPress={savePerson} />}
    >
      <AppText color="textSecondary">{t('programme.trustedPerson.description')}</AppText>
      <FormTextField
        control={control}
        name="name"
        label={t('programme.trustedPerson.name')}
        autoCapitalize="words"
        autoCorrect={false}
        maxCharacters={MAX_NAME_CHARACTERS}
      />
      <FormTextField
        control={control}
        name="phoneNumber"
        label={t('programme.trustedPerson.phoneNumber')}
        inputMode="tel"
        autoComplete="off"
      />
      {status === 'failed' && <Notice tone="danger" message={t('common.saveError')} />}
      {hasPerson && (
        <Button
          label={t('programme.trustedPerson.remove')}
          variant="text"
          isCompact
          onPress={() => setIsRemovalOpen(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isRemovalOpen}
        onClose={() => setIsRemovalOpen(false)}
        title={t('programme.trustedPerson.removeTitle')}
        confirmLabel={t('programme.trustedPerson.removeConfirm')}
        isDestructive
        onConfirm={confirmRemoval}
      />
      <DiscardGuard hasUnsavedChanges={isDirty && status !== 'saved'} />
    </Screen>
  );
}
