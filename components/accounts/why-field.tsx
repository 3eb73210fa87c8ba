import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/text-field';
import { MAX_WHY_LENGTH } from '@/domain/profile-fields';

import type { ProfileTextFieldProps } from './alias-field';

export function WhyField({ value, onChange }: Omit<ProfileTextFieldProps, 'isInvalid'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('accounts.why.label')}
      isLabelHidden
      placeholder={t('accounts.why.placeholder')}
      maxCharacters={MAX_WHY_LENGTH}
      multiline
      value={value}
      onChangeText={onChange}
    />
  );
}
