import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';

interface QuestionProps {
  title: string;
  error?: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function Question({ title, error, trailing, children }: QuestionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row justify="space-between" wrap>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {trailing}
      </Row>
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      )}
    </Column>
  );
}
