import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { countCharacters } from '@/domain/text';

import { TextField, type TextFieldProps } from './text-field';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Returns true or an error message. Like `maxCharacters`, it applies only to a form without a resolver. */
  validate?: (text: string) => true | string;
}

/** A TextField bound to a form. It alone subscribes to the value, so a keystroke re-renders nothing else. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  validate,
  maxCharacters = Infinity,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (text) => countCharacters(text) <= maxCharacters && (validate?.(text) ?? true) },
  });
  return (
    <TextField
      {...fieldProps}
      value={field.value}
      onChangeText={field.onChange}
      maxCharacters={maxCharacters}
      // A length error has an empty message, because TextField words the excess itself.
      error={fieldState.error?.message || undefined}
    />
  );
}
