import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FeedPost, ReactionKind } from '@/api/endpoints.generated';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { space } from '@/constants/theme';
import { REACTION_COUNT_KEYS } from '@/domain/feed';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useRelativeTime } from '@/hooks/use-relative-time';
import { useAppDispatch } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { playHaptic } from '@/services/haptics';
import { toggleReaction } from '@/store/community/feed-cache';

import { AuthorHeader } from './author-header';
import { PostText } from './post-text';

const REACTIONS = [
  { kind: 'dua', icon: 'hand-heart-outline' },
  { kind: 'with_you', icon: 'heart-outline' },
] as const;

interface PostCardProps {
  post: FeedPost;
  onOpenOptions: (post: FeedPost) => void;
}

export const PostCard = memo(function PostCard({ post, onOpenOptions }: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const formatRelativeTime = useRelativeTime();

  function handleReaction(kind: ReactionKind): void {
    playHaptic('selection');
    dispatch(toggleReaction(post, kind)).catch((error: unknown) => showToast(getErrorMessage(error)));
  }

  return (
    <Card role="article" style={styles.card}>
      <AuthorHeader
        alias={post.alias}
        details={t(post.isOwn ? 'community.post.ownDetails' : 'community.post.details', {
          day: post.dayBucket,
          time: formatRelativeTime(post.createdAt),
        })}
        trailing={
          <IconButton
            icon="dots-horizontal"
            variant="plain"
            label={t('community.post.options', { alias: post.alias ?? t('community.formerMember') })}
            onPress={() => onOpenOptions(post)}
            style={styles.options}
          />
        }
      />
      <PostText text={post.text} />
      <Row wrap style={styles.reactions}>
        {REACTIONS.map(({ kind, icon }) => {
          const name = t(`community.post.reactions.${kind}`);
          const count = post[REACTION_COUNT_KEYS[kind]];
          return (
            <Chip
              key={kind}
              icon={icon}
              label={count > 0 ? `${name} ${count}` : name}
              isSelected={post.ownReaction === kind}
              onPress={() => handleReaction(kind)}
            />
          );
        })}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingBottom: space.md, overflow: 'hidden' },
  options: { marginEnd: -space.sm },
  reactions: { columnGap: space.sm },
});
