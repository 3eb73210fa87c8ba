import { type ReactElement, useCallback, useState } from 'react';

import { communityApi } from '@/api/community.api';
import type { FeedPost } from '@/api/endpoints.generated';

import { ComposerPrompt } from './composer-prompt';
import { EmptyFeed } from './empty-feed';
import { PagedList } from './paged-list';
import { PostCard } from './post-card';
import { type PostSheetName, PostSheets } from './post-sheets';

interface FeedListProps {
  streakDays: number;
  onOpenPartner: () => void;
}

export function FeedList({ streakDays, onOpenPartner }: FeedListProps): ReactElement {
  const query = communityApi.useFeedInfiniteQuery(streakDays);
  // The post outlives `openSheet`, so that a closing sheet keeps its content.
  const [selectedPost, setSelectedPost] = useState<FeedPost | null>(null);
  const [openSheet, setOpenSheet] = useState<PostSheetName | null>(null);

  const openOptions = useCallback((post: FeedPost) => {
    setSelectedPost(post);
    setOpenSheet('options');
  }, []);

  return (
    <>
      <PagedList<FeedPost>
        query={query}
        header={<ComposerPrompt />}
        emptyState={<EmptyFeed onOpenPartner={onOpenPartner} />}
        renderItem={(post) => <PostCard post={post} onOpenOptions={openOptions} />}
      />
      {selectedPost && <PostSheets post={selectedPost} openSheet={openSheet} onChangeSheet={setOpenSheet} />}
    </>
  );
}
