import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { communityApi } from '@/api/community.api';
import type { PublishedPost } from '@/api/endpoints.generated';
import { defineDeviceValue, selectDeviceValue, setDeviceValue } from '@/store/device-value';
import type { AppThunk } from '@/store/store-types';

import { callEndpoint } from '../call-endpoint';

const EMPTY_DRAFT = { text: '' };

/** `id` is set by the first attempt and dropped by an edit, so only an unchanged draft counts as a retry. */
export const postDraft = defineDeviceValue({
  key: 'postDraft',
  scope: 'user',
  schema: z.object({ id: z.string().optional(), text: z.string() }),
  defaultValue: EMPTY_DRAFT,
});

/** Clears the draft only after the server has stored the post. */
export function publishPostDraft(): AppThunk<Promise<PublishedPost>> {
  return async (dispatch, getState) => {
    const { id = randomUUID(), text } = selectDeviceValue(getState(), postDraft);
    const postRequest = { id, text };
    await dispatch(setDeviceValue(postDraft, postRequest));
    const post = await dispatch(callEndpoint(communityApi.endpoints.createPost, { postRequest }));
    await dispatch(setDeviceValue(postDraft, EMPTY_DRAFT));
    return post;
  };
}
