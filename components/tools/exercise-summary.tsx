import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { StatTiles } from '@/components/ui/stat-tiles';
import { formatDuration } from '@/domain/date-format';
import type { ExerciseResult, Tool } from '@/domain/exercises';
import { useAnnouncement } from '@/hooks/use-announcement';

import { ExercisePage } from './exercise-page';

interface ExerciseSummaryProps {
  tool: Tool;
  result: ExerciseResult;
  errorMessage: string | undefined;
  onRepeat: () => void;
}

export function ExerciseSummary({
  tool,
  result,
  errorMessage,
  onRepeat,
}: ExerciseSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { durationSec, intensityBefore, intensityAfter } = result;
  const isRated = intensityBefore !== undefined && intensityAfter !== undefined;
  const hasEased = isRated && (intensityAfter < intensityBefore || intensityAfter === 0);
  const ratingStats = isRated
    ? [
        { value: intensityBefore, label: t('tools.surf.before') },
        { value: intensityAfter, label: t('tools.surf.after') },
      ]
    : [];
  useAnnouncement(t('tools.completed.title'));

  return (
    <ExercisePage
      icon="check"
      title={t('tools.completed.title')}
      message={t(hasEased ? 'tools.surf.eased' : `tools.${tool}.completed`)}
      footer={
        <>
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
          <Button label={t('tools.completed.repeat')} variant="text" onPress={onRepeat} />
        </>
      }
    >
      <StatTiles
        stats={[...ratingStats, { value: formatDuration(durationSec), label: t('tools.completed.duration') }]}
      />
      <ErrorNotice message={errorMessage} />
    </ExercisePage>
  );
}
