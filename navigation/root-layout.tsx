import type { PropsWithChildren, ReactElement } from 'react';

import { SheetHost } from '@/components/ui/sheet-host';

/** Inside the navigation container, so that sheets and effects can navigate. */
export function RootLayout({ children }: PropsWithChildren): ReactElement {
  return <SheetHost>{children}</SheetHost>;
}
