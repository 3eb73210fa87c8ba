import type { ReactElement } from 'react';

import { space } from '@/constants/theme';

import { AppText } from './app-text';
import { Button } from './button';
import { Row } from './layout';
import type { LabelledAction } from './notice';

export function SectionHeader({ title, action }: { title: string; action?: LabelledAction }): ReactElement {
  return (
    <Row gap="md">
      <AppText role="heading" variant="heading" style={{ flex: 1 }}>
        {title}
      </AppText>
      {action && (
        <Button
          {...action}
          aria-label={`${action.label}: ${title}`}
          variant="text"
          isCompact
          style={{ marginEnd: -space.sm }}
        />
      )}
    </Row>
  );
}
