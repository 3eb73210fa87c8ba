import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CrisisHelpLink } from '@/components/crisis/crisis-help-link';
import { SourceQuote } from '@/components/library/source-quote';
import { ToolRow } from '@/components/tools/tool-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { PageTitle } from '@/components/ui/page-title';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TOOLS } from '@/domain/exercises';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useProfile } from '@/hooks/use-profile';
import { useToast } from '@/hooks/use-toast';

import { NextActionNotice } from './next-action-notice';

const EASE_AYAH_ID = 'quran-94-5-6';

interface SosOutcomeProps {
  chosenAction: string | null;
  onAnswer: (urgeEased: boolean) => void;
  onRestart: () => void;
}

/** Asks whether the urge eased and, if not, offers only what the user can open without paying. */
export function SosOutcome({ chosenAction, onAnswer, onRestart }: SosOutcomeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const canOpenTools = useProfile() !== null;
  const [view, setView] = useState<'question' | 'notEased'>('question');
  const title = t(`sos.${view}.title`);
  const message = t(`sos.${view}.message`);
  useAnnouncement(title);

  function closeSos(): void {
    showToast(t('sos.finished'));
    navigation.goBack();
  }

  function submitAnswer(urgeEased: boolean): void {
    onAnswer(urgeEased);
    if (urgeEased) closeSos();
    else setView('notEased');
  }

  const footer =
    view === 'question' ? (
      <>
        <Button label={t('sos.question.yes')} onPress={() => submitAnswer(true)} />
        <Button label={t('sos.question.no')} variant="secondary" onPress={() => submitAnswer(false)} />
      </>
    ) : (
      <>
        <Button label={t('sos.notEased.restart')} icon="refresh" onPress={onRestart} />
        <Button label={t('sos.notEased.close')} variant="text" onPress={closeSos} />
      </>
    );

  return (
    <Screen background="night" contentKey={view} header={<ScreenHeader isModal />} footer={footer}>
      {view === 'question' ? (
        <>
          <EmptyState icon="waves" title={title} message={message} />
          <NextActionNotice action={chosenAction} />
        </>
      ) : (
        <>
          <PageTitle title={title} subtitle={message} isCentered />
          {canOpenTools && (
            <ListGroup title={t('sos.notEased.tools')}>
              {TOOLS.map((tool) => (
                <ToolRow key={tool} tool={tool} isHiddenWhenLocked />
              ))}
            </ListGroup>
          )}
          <CrisisHelpLink />
          <Column justify="center" style={{ flexGrow: 1 }}>
            <SourceQuote sourceId={EASE_AYAH_ID} />
          </Column>
        </>
      )}
    </Screen>
  );
}
