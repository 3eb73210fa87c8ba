import type { ReactElement, ReactNode } from 'react';

import type { Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { AppText, type AppTextProps } from './app-text';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Column, Row } from './layout';

interface CardHeaderProps {
  /** Omitted with large text, which needs its width. */
  icon: IconName;
  tone?: Tone;
  title: string;
  titleProps?: AppTextProps;
  subtitle?: string;
  trailing?: ReactNode;
  /** Follows the subtitle. */
  children?: ReactNode;
}

export function CardHeader({
  icon,
  tone,
  title,
  titleProps,
  subtitle,
  trailing,
  children,
}: CardHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md" align="stretch">
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <Column flex={1} justify="center">
        <AppText variant="heading" {...titleProps}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {children}
      </Column>
      {trailing !== undefined && <Column justify="center">{trailing}</Column>}
    </Row>
  );
}
