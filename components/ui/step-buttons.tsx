import type { ReactElement } from 'react';

import { Button } from './button';
import { Row } from './layout';
import type { LabelledAction } from './notice';

interface StepButtonsProps {
  primary: LabelledAction & { isLoading?: boolean };
  secondary?: LabelledAction;
}

/** The footer of a step in a flow. */
export function StepButtons({ primary, secondary }: StepButtonsProps): ReactElement {
  return (
    <Row gap="md" align="stretch" wrap>
      {secondary && <Button {...secondary} variant="secondary" style={{ flexGrow: 1 }} />}
      <Button {...primary} style={{ flexGrow: 4, flexShrink: 1 }} />
    </Row>
  );
}
