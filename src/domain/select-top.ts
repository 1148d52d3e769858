/** The first `limit` items in the order of `compare`, without sorting all of them. */
export function selectTop<Item>(
  items: readonly Item[],
  limit: number,
  compare: (left: Item, right: Item) => number,
): Item[] {
  const top: Item[] = [];
  for (const item of items) {
    let index = top.length;
    while (index > 0 && compare(item, top[index - 1]!) < 0) index -= 1;
    if (index === limit) continue;
    top.splice(index, 0, item);
    if (top.length > limit) top.pop();
  }
  return top;
}
