import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormerPartnership } from '@/api/endpoints.generated';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useDateFormat } from '@/hooks/use-date-format';

interface FormerPartnersProps {
  partnerships: readonly FormerPartnership[];
  onReport: (partnershipId: string) => void;
}

export function FormerPartners({ partnerships, onReport }: FormerPartnersProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  if (partnerships.length === 0) return null;

  return (
    <ListGroup title={t('partner.former.title')}>
      {partnerships.map(({ id, matchedAt, endedAt, isReported }) => (
        <ListRow
          key={id}
          title={t('partner.period', {
            start: formatDate(matchedAt, 'shortDate'),
            end: formatDate(endedAt, 'mediumDate'),
          })}
          subtitle={t(isReported ? 'partner.former.reported' : 'partner.former.report')}
          onPress={isReported ? undefined : (): void => onReport(id)}
        />
      ))}
    </ListGroup>
  );
}
