import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookmarkButton } from '@/components/library/bookmark-button';
import { CopySourceButton } from '@/components/library/copy-source-button';
import { SourceDetails } from '@/components/library/source-details';
import { SourceKindBadge } from '@/components/library/source-kind-badge';
import { SourceTextCard } from '@/components/library/source-text-card';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { findSource } from '@/data/source-catalogue';
import { useSessionStatus } from '@/hooks/use-session-status';

export function SourceScreen({ route }: StaticScreenProps<{ sourceId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useSessionStatus() === 'signedIn';
  const source = findSource(route.params.sourceId);

  if (!source) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          icon="book-search-outline"
          title={t('library.source.missingTitle')}
          message={t('library.source.missingMessage')}
          action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const actions = (
    <Row gap="sm">
      <CopySourceButton source={source} />
      {isSignedIn && <BookmarkButton source={source} />}
    </Row>
  );
  return (
    <Screen header={<ScreenHeader trailing={actions} />}>
      <Column gap="xs">
        <SourceKindBadge kind={source.kind} />
        <AppText role="heading" variant="title">
          {source.shortRef}
        </AppText>
        <AppText color="textSecondary">{source.title}</AppText>
      </Column>
      <SourceTextCard source={source} />
      {source.note !== null && <Notice title={t('library.source.note')} message={source.note} />}
      <SourceDetails source={source} />
      <Button
        variant="text"
        label={t('library.source.howChecked')}
        onPress={() => navigation.navigate('About')}
      />
    </Screen>
  );
}
