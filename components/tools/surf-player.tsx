import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RatingSlider } from '@/components/ui/rating-slider';
import { MAX_URGE_INTENSITY } from '@/domain/exercises';

import { ExerciseIntroduction, type PlayerProps } from './exercise-introduction';
import { ExercisePage } from './exercise-page';
import { SurfStage } from './surf-stage';

export function SurfPlayer({ onComplete }: PlayerProps): ReactElement {
  const { t } = useTranslation();
  const [intensity, setIntensity] = useState(MAX_URGE_INTENSITY / 2);
  const [intensityBefore, setIntensityBefore] = useState<number>();
  const [durationSec, setDurationSec] = useState<number>();

  const ratingCard = (
    <Card>
      <RatingSlider
        label={t('tools.surf.rating')}
        value={intensity}
        max={MAX_URGE_INTENSITY}
        onChange={setIntensity}
      />
    </Card>
  );

  if (intensityBefore === undefined) {
    return (
      <ExerciseIntroduction tool="surf" onBegin={() => setIntensityBefore(intensity)}>
        {ratingCard}
      </ExerciseIntroduction>
    );
  }
  if (durationSec === undefined) return <SurfStage onEnd={setDurationSec} />;
  return (
    <ExercisePage
      icon="waves"
      title={t('tools.surf.afterTitle')}
      message={t('tools.surf.afterMessage')}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => onComplete({ durationSec, intensityBefore, intensityAfter: intensity })}
        />
      }
    >
      {ratingCard}
    </ExercisePage>
  );
}
