import type { PropsWithChildren, ReactElement } from 'react';

import { space } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { Row } from './layout';

/** A row of a ListGroup whose control moves below the text when the two do not fit side by side. */
export function WrappingRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row gap="sm" justify="space-between" wrap style={useStyles().row}>
      {children}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    marginStart: space.lg,
    paddingEnd: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
