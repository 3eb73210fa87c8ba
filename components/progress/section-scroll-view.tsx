import type { PropsWithChildren, ReactElement } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { listContentStyle } from '@/components/ui/list-screen';
import { space } from '@/constants/theme';
import { useSyncRefresh } from '@/hooks/use-sync-refresh';

/** The body of a Journey section. Pulling it down syncs. */
export function SectionScrollView({ children }: PropsWithChildren): ReactElement {
  const refreshProps = useSyncRefresh();
  return (
    <ScrollView
      contentContainerStyle={[listContentStyle, { gap: space.md }]}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      {children}
    </ScrollView>
  );
}
