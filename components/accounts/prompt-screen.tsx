import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { PageTitle } from '@/components/ui/page-title';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { TextFieldProps } from '@/components/ui/text-field';
import { useErrorMessage } from '@/hooks/use-error-message';

interface PromptScreenProps<Answer> {
  title: string;
  subtitle: string;
  field: Omit<TextFieldProps, 'value'>;
  initialText?: string;
  /** Returns null when `text` is invalid. */
  parse: (text: string) => Answer | null;
  invalidMessage: string;
  submitLabel: string;
  /** A rejection is shown under the field, and the text stays. */
  onSubmit: (answer: Answer) => unknown;
  onBack?: () => void;
  children?: ReactNode;
}

/** A screen that asks for one line of text. */
export function PromptScreen<Answer>({
  title,
  subtitle,
  field,
  initialText = '',
  parse,
  invalidMessage,
  submitLabel,
  onSubmit,
  onBack,
  children,
}: PromptScreenProps<Answer>): ReactElement {
  const getErrorMessage = useErrorMessage();
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { text: initialText } });

  const submitText = handleSubmit(async ({ text }) => {
    const answer = parse(text);
    if (answer === null) return setError('text', { message: invalidMessage });
    try {
      await onSubmit(answer);
    } catch (error) {
      setError('text', { message: getErrorMessage(error) });
    }
  });

  return (
    <Screen
      gap="xl"
      header={<ScreenHeader onBack={onBack} />}
      footer={<Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitText} />}
    >
      <PageTitle title={title} subtitle={subtitle} />
      <FormTextField
        control={control}
        name="text"
        autoFocus={initialText === ''}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={formState.isSubmitting ? undefined : (): void => void submitText()}
        {...field}
      />
      {children}
    </Screen>
  );
}
