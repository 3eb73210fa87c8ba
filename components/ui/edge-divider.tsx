import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/hooks/use-theme';

/** A line along one edge of its parent. It does not affect the layout. */
export function EdgeDivider({ edge }: { edge: 'top' | 'bottom' }): ReactElement {
  return <View style={[useStyles().divider, { [edge]: 0 }]} />;
}

const useStyles = createStyles(({ colors }) => ({
  divider: { position: 'absolute', start: 0, end: 0, height: 1, backgroundColor: colors.border },
}));
