import type { ReactElement } from 'react';

import { useCopyText } from '@/hooks/use-copy-text';

import { Button } from './button';

interface CopyButtonProps {
  label: string;
  text: string;
  confirmation: string;
}

export function CopyButton({ label, text, confirmation }: CopyButtonProps): ReactElement {
  const copyText = useCopyText();

  return (
    <Button
      variant="secondary"
      isCompact
      icon="content-copy"
      label={label}
      onPress={() => copyText(text, confirmation)}
    />
  );
}
