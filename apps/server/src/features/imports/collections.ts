import { setImmediate } from "node:timers/promises";

const ITEMS_PER_EVENT_LOOP_TURN = 200;

function addToGroup<Item, Key>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) addToGroup(groups, getKey(item), item);
  return groups;
}

/** Like `Array.map`, but yields to the event loop, so that a large file delays no draft pick. */
export async function mapWithoutBlocking<Item, Result>(
  items: Item[],
  convertItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results = [];
  for (const [index, item] of items.entries()) {
    if (index % ITEMS_PER_EVENT_LOOP_TURN === 0) await setImmediate();
    results.push(convertItem(item, index));
  }
  return results;
}

/** For a whole file with about one key a row, where `groupBy` would block the event loop. */
export async function groupWithoutBlocking<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Promise<Map<Key, Item[]>> {
  const groups = new Map<Key, Item[]>();
  await mapWithoutBlocking(items, (item) => addToGroup(groups, getKey(item), item));
  return groups;
}
