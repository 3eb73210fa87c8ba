import type { PropsWithChildren, ReactElement } from 'react';

import { AppEffects } from '@/app/app-effects';
import { SheetHost } from '@/components/ui/sheet-host';

/** Inside the navigation container, so that sheets and effects can navigate. */
export function RootLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <SheetHost>
      {children}
      <AppEffects />
    </SheetHost>
  );
}
