import type { ReactElement } from 'react';

import { AppText } from './app-text';
import { Column } from './layout';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  isCentered?: boolean;
}

export function PageTitle({ title, subtitle, isCentered }: PageTitleProps): ReactElement {
  return (
    <Column gap="xs">
      <AppText role="heading" variant="title" isCentered={isCentered}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText color="textSecondary" isCentered={isCentered}>
          {subtitle}
        </AppText>
      )}
    </Column>
  );
}
