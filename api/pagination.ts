export type Cursor = string | null;

/** For the API's lists, which are `{ items, nextCursor }`. */
export const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: ({ nextCursor }: { nextCursor: Cursor }): Cursor => nextCursor,
};
