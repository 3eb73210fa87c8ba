import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

interface ExercisePageProps {
  icon: IconName;
  title: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

/** An untimed page before or after an exercise. */
export function ExercisePage({ footer, children, ...summary }: ExercisePageProps): ReactElement {
  return (
    <Screen background="starryNight" header={<ScreenHeader isModal />} footer={footer}>
      <EmptyState {...summary} />
      {children}
    </Screen>
  );
}
