import type { ReactElement } from 'react';

import { Row } from './layout';
import { SosPill } from './sos-pill';

/** The header of a screen that replaces the tabs, so that SOS stays one tap away. */
export function SosHeader(): ReactElement {
  return (
    <Row justify="flex-end">
      <SosPill />
    </Row>
  );
}
