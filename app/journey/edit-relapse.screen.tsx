import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RelapseEditor } from '@/components/progress/relapse-editor';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { listRelapses } from '@/domain/streak-history';
import { useStreaks } from '@/hooks/use-streaks';

export function EditRelapseScreen({ route }: StaticScreenProps<{ relapseId: string }>): ReactElement {
  const { t } = useTranslation();
  const streaks = useStreaks();
  // Read once, so that a sync from another device cannot replace text that is being typed.
  const [relapse] = useState(() => listRelapses(streaks).find(({ id }) => id === route.params.relapseId));

  if (relapse) return <RelapseEditor relapse={relapse} />;
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        icon="history"
        title={t('journey.correction.missing.title')}
        message={t('journey.correction.missing.message')}
      />
    </Screen>
  );
}
