import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CrisisHelpLink } from '@/components/crisis/crisis-help-link';
import { SourceQuote } from '@/components/library/source-quote';
import { SupportRequestRow } from '@/components/partner/support-request-row';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { space } from '@/constants/theme';

import { CompanionRow } from './companion-row';
import { NextActionNotice } from './next-action-notice';
import { TrustedPersonOptions } from './trusted-person-options';

const NEARNESS_AYAH_ID = 'quran-2-186';

interface ReconnectStepProps {
  chosenAction: string | null;
  /** Called when an option ends SOS by opening another screen. */
  onLeave: () => void;
}

export function ReconnectStep({ chosenAction, onLeave }: ReconnectStepProps): ReactElement {
  const { t } = useTranslation();
  const [isDuaOpen, setIsDuaOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <SupportRequestRow />
        <TrustedPersonOptions />
        <CompanionRow onOpen={onLeave} />
        <ListRow
          icon="hand-heart-outline"
          title={t('sos.reconnect.dua.title')}
          subtitle={t('sos.reconnect.dua.subtitle')}
          trailing={<Icon name={isDuaOpen ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
          onPress={() => setIsDuaOpen(!isDuaOpen)}
        />
        {isDuaOpen && (
          <Column gap="md" style={{ padding: space.lg, paddingTop: 0 }}>
            <AppText color="textSecondary">{t('sos.reconnect.duaPrompt')}</AppText>
            <SourceQuote sourceId={NEARNESS_AYAH_ID} isCompact />
          </Column>
        )}
      </ListGroup>
      <NextActionNotice action={chosenAction} />
      <CrisisHelpLink />
    </>
  );
}
