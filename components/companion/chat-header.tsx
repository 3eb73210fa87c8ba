import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EdgeDivider } from '@/components/ui/edge-divider';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { RequestSheet } from '@/components/ui/request-sheet';
import { SosPill } from '@/components/ui/sos-pill';
import { TabHeader } from '@/components/ui/tab-header';
import { useCompanionName } from '@/hooks/use-companion-name';
import { useIsOffline } from '@/hooks/use-is-offline';

interface ChatHeaderProps {
  hasMessages: boolean;
  onClear: () => Promise<void>;
}

export function ChatHeader({ hasMessages, onClear }: ChatHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useCompanionName();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <TabHeader
        overline={t('companion.overline')}
        title={name}
        trailing={
          <Row gap="xs">
            {hasMessages && (
              <IconButton
                icon="trash-can-outline"
                variant="plain"
                label={t('companion.clear.action')}
                onPress={() => setIsConfirming(true)}
              />
            )}
            <SosPill />
          </Row>
        }
      />
      {isOffline && (
        <Notice
          tone="accent"
          icon="cloud-off-outline"
          message={t('common.offline')}
          action={{ label: t('companion.offline.startSos'), onPress: () => navigation.navigate('Sos') }}
        />
      )}
      {hasMessages && <EdgeDivider edge="bottom" />}
      <RequestSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('companion.clear.title')}
        message={t('companion.clear.message', { name })}
        confirmLabel={t('companion.clear.confirm')}
        sendRequest={onClear}
        isDestructive
      />
    </>
  );
}
