import type { ReactElement } from 'react';

import { Button } from './button';
import { Card } from './card';
import { CardHeader } from './card-header';
import type { IconName } from './icon';
import { Row } from './layout';
import type { LabelledAction } from './notice';

interface OfferCardProps {
  icon: IconName;
  title: string;
  message: string;
  acceptAction: LabelledAction;
  dismissAction: LabelledAction;
}

/** A card and not a sheet, so that it never covers SOS. */
export function OfferCard({
  icon,
  title,
  message,
  acceptAction,
  dismissAction,
}: OfferCardProps): ReactElement {
  return (
    <Card>
      <CardHeader icon={icon} title={title} subtitle={message} />
      <Row gap="md" justify="flex-end" wrap>
        <Button isCompact variant="text" {...dismissAction} />
        <Button isCompact {...acceptAction} />
      </Row>
    </Card>
  );
}
