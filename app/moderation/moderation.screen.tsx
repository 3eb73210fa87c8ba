import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModerationQueue } from '@/components/moderation/moderation-queue';
import { ModerationRecords } from '@/components/moderation/moderation-records';
import { ListScreen } from '@/components/ui/list-screen';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';

const SECTIONS = ['queue', 'bans', 'actions'] as const;

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('queue');

  return (
    <ListScreen
      header={
        <>
          <ScreenHeader title={t('moderation.title')} />
          <SegmentedControl
            options={SECTIONS.map((value) => ({ value, label: t(`moderation.sections.${value}`) }))}
            value={section}
            onChange={setSection}
          />
          <OfflineBanner />
        </>
      }
    >
      {section === 'queue' ? <ModerationQueue /> : <ModerationRecords key={section} kind={section} />}
    </ListScreen>
  );
}
