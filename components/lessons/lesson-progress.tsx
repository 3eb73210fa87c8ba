import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useLessonPath } from '@/hooks/use-lesson-path';

export function LessonProgress(): ReactElement {
  const { t } = useTranslation();
  const { entries, completedCount } = useLessonPath();
  const label = t('programme.lessons.progress', { completedCount, lessonCount: entries.length });
  return (
    <Column gap="sm">
      <ProgressBar label={label} fraction={completedCount / entries.length} />
      <AppText aria-hidden variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Column>
  );
}
