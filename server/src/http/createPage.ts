/** `items` is the result of a query that is ordered by id and limited to `pageSize`. */
export function createPage<Item>(
  items: Item[],
  pageSize: number,
  getId: (item: Item) => string,
): {items: Item[]; nextCursor: string | null} {
  const lastItem = items[pageSize - 1];
  return {items, nextCursor: lastItem === undefined ? null : getId(lastItem)};
}
