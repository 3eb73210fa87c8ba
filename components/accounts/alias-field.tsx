import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { MAX_ALIAS_LENGTH, MIN_ALIAS_LENGTH, suggestAlias } from '@/domain/profile-fields';

export interface ProfileTextFieldProps {
  value: string;
  onChange: (value: string) => void;
  isInvalid: boolean;
}

export function AliasField({ value, onChange, isInvalid }: ProfileTextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('accounts.alias.label')}
      hint={t('accounts.alias.hint')}
      error={isInvalid ? t('accounts.alias.invalid', { min: MIN_ALIAS_LENGTH, max: MAX_ALIAS_LENGTH }) : null}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          color="primary"
          icon="autorenew"
          label={t('accounts.alias.suggest')}
          onPress={() => onChange(suggestAlias(Math.random))}
        />
      }
    />
  );
}
