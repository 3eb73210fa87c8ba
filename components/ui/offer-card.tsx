import type { ReactElement } from 'react';

import { AppText } from './app-text';
import { Button } from './button';
import { Card } from './card';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Column, Row } from './layout';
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
      <Row gap="md">
        <IconTile icon={icon} />
        <Column flex={1}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </Column>
      </Row>
      <Row gap="md" justify="flex-end" wrap>
        <Button isCompact variant="text" {...dismissAction} />
        <Button isCompact {...acceptAction} />
      </Row>
    </Card>
  );
}
