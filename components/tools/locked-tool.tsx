import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { Tool } from '@/domain/exercises';
import { useFeatureAccess } from '@/hooks/use-feature-access';
import { useToolLauncher } from '@/hooks/use-tool-launcher';

import { ExercisePage } from './exercise-page';
import { TOOL_APPEARANCE } from './tool-appearance';

/** Whoever opens a tool may be in an urge, so the free help comes before the offer. */
export function LockedTool({ tool }: { tool: Tool }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openPaywall } = useFeatureAccess('allTools');
  const boxLauncher = useToolLauncher('box');
  return (
    <ExercisePage
      icon={TOOL_APPEARANCE[tool].icon}
      title={t('tools.locked.title', { tool: t(`tools.${tool}.title`) })}
      message={t(`tools.${tool}.introduction`)}
      footer={<Button icon="crown" variant="outline" label={t('billing.seePremium')} onPress={openPaywall} />}
    >
      <ListGroup title={t('tools.locked.freeHelp')}>
        <ListRow
          icon="lifebuoy"
          title={t('common.sos')}
          subtitle={t('home.sosSubtitle')}
          onPress={() => navigation.navigate('Sos')}
        />
        <ListRow
          icon={TOOL_APPEARANCE.box.icon}
          title={t('tools.box.title')}
          subtitle={t('tools.box.summary')}
          onPress={boxLauncher.launchTool}
        />
      </ListGroup>
    </ExercisePage>
  );
}
