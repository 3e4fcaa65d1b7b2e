/** The items without `item` if they hold it, and with it otherwise. */
export function toggled<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(each => each !== item) : [...items, item];
}
