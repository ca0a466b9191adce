/** Returns `items` without `item` if it is among them, and with it otherwise. */
export function toggleItem<T>(items: T[], item: T): T[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
