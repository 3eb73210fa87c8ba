import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EncouragementResponse } from '@/api/endpoints.generated';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useRelativeTime } from '@/hooks/use-relative-time';

const COLLAPSED_ROW_COUNT = 3;

export function EncouragementHistory({
  encouragements,
}: {
  encouragements: readonly EncouragementResponse[];
}): ReactElement | null {
  const { t } = useTranslation();
  const formatRelativeTime = useRelativeTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = isExpanded ? encouragements : encouragements.slice(0, COLLAPSED_ROW_COUNT);
  if (rows.length === 0) return null;

  return (
    <ListGroup title={t('partner.encouragement.history')}>
      {rows.map(({ id, presetKey, isOwn, at }) => (
        <ListRow
          key={id}
          icon={isOwn ? 'send-outline' : 'hand-heart-outline'}
          tone={isOwn ? 'primary' : 'success'}
          title={t(`partner.encouragement.presets.${presetKey}`)}
          subtitle={t(isOwn ? 'partner.encouragement.fromSelf' : 'partner.encouragement.fromPartner', {
            time: formatRelativeTime(at),
          })}
        />
      ))}
      {rows.length < encouragements.length && (
        <Button
          label={t('community.showMore')}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}
