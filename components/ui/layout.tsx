import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { space, type SpaceName } from '@/constants/theme';

interface LayoutProps extends ViewProps {
  gap?: SpaceName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...viewProps }: LayoutProps): ReactElement {
  return (
    <View
      style={[{ gap: gap && space[gap], alignItems: align, justifyContent: justify, flex }, style]}
      {...viewProps}
    />
  );
}

export function Row({
  align = 'center',
  wrap = false,
  style,
  ...layoutProps
}: LayoutProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...layoutProps}
    />
  );
}
