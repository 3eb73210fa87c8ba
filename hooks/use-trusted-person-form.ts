import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { parsePhoneNumber } from '@/domain/programme/phone-number';
import { countCharacters } from '@/domain/text';
import { type TrustedPerson, trustedPerson } from '@/store/programme/trusted-person';

import { useDeviceValue } from './use-device-value';

export const MAX_NAME_CHARACTERS = 30;

interface TrustedPersonForm {
  control: Control<TrustedPerson>;
  isDirty: boolean;
  hasPerson: boolean;
  status: 'editing' | 'saved' | 'failed';
  savePerson: () => Promise<void>;
  removePerson: () => Promise<void>;
}

export function useTrustedPersonForm(): TrustedPersonForm {
  const { t } = useTranslation();
  const [person, setPerson] = useDeviceValue(trustedPerson);
  // Fixed at mount, so that a removal that did not reach storage can be retried.
  const [hasPerson] = useState(person !== null);
  const [status, setStatus] = useState<TrustedPersonForm['status']>('editing');
  const schema = z.object({
    name: z
      .string()
      .trim()
      .min(1, t('programme.trustedPerson.nameMissing'))
      .refine(
        (name) => countCharacters(name) <= MAX_NAME_CHARACTERS,
        t('programme.trustedPerson.nameTooLong'),
      ),
    phoneNumber: z
      .string()
      .overwrite((text) => parsePhoneNumber(text) ?? '')
      .min(1, t('programme.trustedPerson.phoneNumberInvalid')),
  });
  const { control, formState, handleSubmit } = useForm<TrustedPerson>({
    defaultValues: person ?? { name: '', phoneNumber: '' },
    resolver: zodResolver(schema),
  });

  async function storePerson(nextPerson: TrustedPerson | null): Promise<void> {
    setStatus((await setPerson(nextPerson)) ? 'saved' : 'failed');
  }

  return {
    control,
    isDirty: formState.isDirty,
    hasPerson,
    status,
    savePerson: () => handleSubmit(storePerson)(),
    removePerson: () => storePerson(null),
  };
}
