import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AliasField } from '@/components/accounts/alias-field';
import { EditScreen } from '@/components/accounts/edit-screen';
import { aliasSchema } from '@/domain/profile-fields';
import { useProfile } from '@/hooks/use-profile';

const formSchema = z.object({ alias: aliasSchema });

export function EditAliasScreen(): ReactElement {
  const { t } = useTranslation();
  const defaultValues = { alias: useProfile()?.alias ?? '' };
  const { control, formState, getValues, trigger } = useForm({
    defaultValues,
    resolver: zodResolver(formSchema),
  });
  return (
    <EditScreen
      title={t('accounts.alias.label')}
      description={t('accounts.alias.description')}
      isDirty={formState.isDirty}
      buildWrite={async () =>
        (await trigger()) ? { type: 'updateProfile', changes: formSchema.parse(getValues()) } : null
      }
    >
      <Controller
        control={control}
        name="alias"
        render={({ field, fieldState }) => (
          <AliasField value={field.value} onChange={field.onChange} isInvalid={fieldState.invalid} />
        )}
      />
    </EditScreen>
  );
}
