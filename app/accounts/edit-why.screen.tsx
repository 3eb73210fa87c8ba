import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditScreen } from '@/components/accounts/edit-screen';
import { WhyField } from '@/components/accounts/why-field';
import { whyTextSchema } from '@/domain/profile-fields';
import { useProfile } from '@/hooks/use-profile';
import type { Write } from '@/store/outbox/operation';

export function EditWhyScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, formState, getValues } = useForm({
    defaultValues: { whyText: useProfile()?.whyText ?? '' },
  });

  function buildWrite(): Write | null {
    const whyText = whyTextSchema.safeParse(getValues('whyText'));
    return whyText.success ? { type: 'updateProfile', changes: { whyText: whyText.data || null } } : null;
  }

  return (
    <EditScreen
      title={t('accounts.why.label')}
      description={t('accounts.why.description')}
      isDirty={formState.isDirty}
      buildWrite={buildWrite}
    >
      <Controller
        control={control}
        name="whyText"
        render={({ field }) => <WhyField value={field.value} onChange={field.onChange} />}
      />
    </EditScreen>
  );
}
