interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The `useInfiniteQuery` options of a route that answers `{items, nextCursor}`. */
export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor ?? undefined,
};

export function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}
