import { useEffect } from 'react';

import { communityApi } from '@/api/community.api';
import { deliverNotifications } from '@/store/community/deliver-notifications';
import { insertFeedPost, removeFeedPosts } from '@/store/community/feed-cache';
import { hasHadPartner } from '@/store/community/has-had-partner';
import { setDeviceValue } from '@/store/device-value';

import { useIsAppActive } from './use-is-app-active';
import { useSessionStatus } from './use-session-status';
import { useSocketEvent } from './use-socket-event';
import { useAppDispatch } from './use-store';

/** Keeps the feed and the partnership current, and shows server notifications. Mounted once, at the root. */
export function useCommunityEvents(): void {
  const dispatch = useAppDispatch();
  const isSignedIn = useSessionStatus() === 'signedIn';
  const isAppActive = useIsAppActive();

  // SOS offers the partner from this cache entry, without waiting for the network.
  const { currentData: partnership } = communityApi.useGetPartnershipQuery(undefined, { skip: !isSignedIn });
  const hasPartner = partnership?.status === 'active';

  useEffect(() => {
    if (hasPartner) void dispatch(setDeviceValue(hasHadPartner, true));
  }, [dispatch, hasPartner]);

  useEffect(() => {
    if (isSignedIn && isAppActive) void dispatch(deliverNotifications());
  }, [dispatch, isAppActive, isSignedIn]);

  useSocketEvent('feed:new', (post) => dispatch(insertFeedPost(post)));
  useSocketEvent('feed:remove', ({ postIds }) => dispatch(removeFeedPosts(postIds)));
  useSocketEvent('partner:update', () => dispatch(communityApi.util.invalidateTags(['Partnership'])));
  useSocketEvent('notification:new', () => void dispatch(deliverNotifications()));
  // The server does not replay events that a disconnected socket missed.
  useSocketEvent('connect', () => {
    dispatch(communityApi.util.invalidateTags(['Feed', 'Partnership']));
    void dispatch(deliverNotifications());
  });
}
