import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';
import { MaxFontScaleContext } from '@/hooks/use-max-font-scale';

/** A region that does not scroll. Its text scales less, so that it leaves room for the content that does. */
export function PinnedView(viewProps: ViewProps): ReactElement {
  return (
    <MaxFontScaleContext value={useIsCompactScreen() ? 1.25 : 1.5}>
      <View {...viewProps} />
    </MaxFontScaleContext>
  );
}
