/** Options that every `useInfiniteQuery` over a paged endpoint shares. */
export const PAGED_QUERY_OPTIONS = {
  initialPageParam: null,
  getNextPageParam: (lastPage) => lastPage.nextCursor,
  select: (data) => data.pages.flatMap((page) => page.items),
};
