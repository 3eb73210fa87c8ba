import type { ReactElement, ReactNode } from 'react';

import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';

import { AppText, SINGLE_LINE } from './app-text';
import { Column, Row } from './layout';
import { SosPill } from './sos-pill';

interface TabHeaderProps {
  overline: string;
  title: string;
  /** Defaults to the SOS pill. */
  trailing?: ReactNode;
}

export function TabHeader({ overline, title, trailing = <SosPill /> }: TabHeaderProps): ReactElement {
  const isCompact = useIsCompactScreen();
  return (
    <Row gap="sm">
      <Column flex={1}>
        <AppText variant="caption" color="textSecondary" {...SINGLE_LINE} maxFontSizeMultiplier={1.4}>
          {overline}
        </AppText>
        <Row>
          <AppText role="heading" variant={isCompact ? 'subtitle' : 'title'} {...SINGLE_LINE}>
            {title}
          </AppText>
        </Row>
      </Column>
      {trailing}
    </Row>
  );
}
