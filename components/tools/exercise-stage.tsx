import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DhikrText } from '@/components/library/dhikr-text';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import type { LabelledAction } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TOOL_DHIKR_IDS } from '@/data/featured-sources';
import type { Tool } from '@/domain/exercises';
import { useMadhhab } from '@/hooks/use-madhhab';

import { ExerciseTimer, type ExerciseTimerProps } from './exercise-timer';

interface ExerciseStageProps extends ExerciseTimerProps {
  tool: Tool;
  primaryAction?: LabelledAction;
  children: ReactNode;
}

/** The running part of every player: its animation, dhikr, timer and pause button. */
export function ExerciseStage({
  tool,
  clock,
  countdown,
  primaryAction,
  children,
}: ExerciseStageProps): ReactElement {
  const { t } = useTranslation();
  const madhhab = useMadhhab();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen
      background="night"
      header={<ScreenHeader isModal title={t(`tools.${tool}.title`)} />}
      footer={
        <>
          <ExerciseTimer clock={clock} countdown={countdown} />
          <Row gap="md" wrap>
            <Button
              variant="secondary"
              icon={clock.isPaused ? 'play' : 'pause'}
              label={t(clock.isPaused ? 'tools.resume' : 'tools.pause')}
              onPress={clock.togglePause}
              style={{ flexGrow: 1 }}
            />
            {countdown && (
              <Button
                variant="secondary"
                label={t('tools.finishEarly')}
                onPress={countdown.onEnd}
                style={{ flexGrow: 1 }}
              />
            )}
            {primaryAction && <Button {...primaryAction} style={{ flexGrow: 2 }} />}
          </Row>
        </>
      }
    >
      <Column gap="md" align="center" justify="space-evenly" style={{ flexGrow: 1 }}>
        {children}
        <DhikrText sourceId={TOOL_DHIKR_IDS[tool][madhhab]} />
      </Column>
    </Screen>
  );
}
