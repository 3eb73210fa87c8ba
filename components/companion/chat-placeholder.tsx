import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Column } from '@/components/ui/layout';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { radii, space } from '@/constants/theme';
import type { ChatHistory } from '@/hooks/use-chat-history';
import { useCompanionName } from '@/hooks/use-companion-name';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-is-offline';

const SKELETON_BUBBLES = [
  { align: 'flex-end', width: '60%', height: 46 },
  { align: 'flex-start', width: '88%', height: 132 },
  { align: 'flex-end', width: '45%', height: 46 },
  { align: 'flex-start', width: '80%', height: 90 },
] as const;

/** Fills the screen while there is no message to show. */
export function ChatPlaceholder({ history }: { history: ChatHistory }): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <PlaceholderContent history={history} />
    </ScrollView>
  );
}

function PlaceholderContent({ history }: { history: ChatHistory }): ReactElement {
  const { t } = useTranslation();
  const name = useCompanionName();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();

  if (history.isLoaded) {
    return (
      <>
        <EmptyState
          icon="message-text-outline"
          title={t('companion.welcome.title', { name })}
          message={t('companion.welcome.message')}
        />
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('companion.disclosure', { name })}
        </AppText>
      </>
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        icon="message-text-clock-outline"
        title={t('companion.offline.title', { name })}
        message={t('companion.offline.message')}
      />
    );
  }
  if (history.error) return <ErrorState message={getErrorMessage(history.error)} onRetry={history.refresh} />;
  return (
    <Skeleton>
      {SKELETON_BUBBLES.map(({ align, ...size }, index) => (
        <Column key={index} align={align}>
          <SkeletonBlock {...size} radius={radii.card} />
        </Column>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.gutter },
});
