import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CrisisHelpLink } from '@/components/crisis/crisis-help-link';
import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/layout';
import { space } from '@/constants/theme';
import { useChatUsage } from '@/hooks/use-chat-usage';

export function ChatFootnote(): ReactElement {
  const { t } = useTranslation();
  const usage = useChatUsage();
  return (
    <Row gap="sm" justify="center" style={styles.row}>
      {usage && usage.remainingCount !== null && (
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.usage}
        >
          {t('companion.messagesLeft', { count: usage.remainingCount, limit: usage.dailyLimit })}
        </AppText>
      )}
      <CrisisHelpLink label={t('companion.crisis.screenTitle')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The link's touch target already provides the footer's spacing.
  row: { marginTop: -space.sm, marginBottom: -space.md },
  usage: { flex: 1 },
});
