import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CrisisHelpLink } from '@/components/crisis/crisis-help-link';
import { SourceQuote } from '@/components/library/source-quote';
import { CompanionRow } from '@/components/sos/companion-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorNotice } from '@/components/ui/error-notice';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { TAWBAH_DUA_IDS } from '@/data/featured-sources';
import { useMadhhab } from '@/hooks/use-madhhab';
import { useToast } from '@/hooks/use-toast';
import { useWrite } from '@/hooks/use-write';

interface RelapseFollowUpProps {
  relapseId: string;
  onClose: () => void;
}

export function RelapseFollowUp({ relapseId, onClose }: RelapseFollowUpProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const madhhab = useMadhhab();
  const { write, isWriting, errorMessage } = useWrite();

  async function undoRelapse(): Promise<void> {
    if (!(await write({ type: 'deleteRelapse', id: relapseId }))) return;
    showToast(t('relapse.logged.undone'));
    onClose();
  }

  function openReview(): void {
    onClose();
    navigation.navigate('RelapseReview', { relapseId });
  }

  return (
    <>
      <Card>
        <SourceQuote sourceId={TAWBAH_DUA_IDS[madhhab]} />
      </Card>
      <ListGroup>
        <ListRow
          icon="sign-direction"
          tone="success"
          title={t('relapse.review.title')}
          subtitle={t('relapse.review.subtitle')}
          onPress={openReview}
        />
        <CompanionRow onOpen={onClose} />
      </ListGroup>
      <ErrorNotice message={errorMessage} />
      <Button label={t('common.done')} onPress={onClose} />
      <Button
        label={t('relapse.logged.undo')}
        variant="text"
        isCompact
        isLoading={isWriting}
        onPress={undoRelapse}
      />
      <CrisisHelpLink />
    </>
  );
}
