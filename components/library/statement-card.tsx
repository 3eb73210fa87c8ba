import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import type { Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';

interface StatementCardProps {
  title: string;
  statements: string[];
  icon: IconName;
  tone: Tone;
}

export function StatementCard({ title, statements, icon, tone }: StatementCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {statements.map((statement) => (
        <Row key={statement} gap="md" align="flex-start">
          {!isLargeText && <Icon name={icon} color={tone} />}
          <Column flex={1}>
            <AppText>{statement}</AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
