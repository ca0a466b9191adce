import { randomUUID } from "node:crypto";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { CACHE_PRIORITIES, CacheStorage, MAX_CACHE_BYTES } from "@/lib/offline/CacheStorage";

import { ANDROID_STORAGE_BYTES, countStoredBytes, limitStorage } from "../support/faults";

const LARGE_TEXT = "x".repeat(MAX_CACHE_BYTES * 0.4);

function buildEntry(name, data, { priority = CACHE_PRIORITIES.visited, updatedAt = 1 } = {}) {
  return { queryKey: [name], data, priority, updatedAt };
}

function buildCustomer(index) {
  return {
    id: randomUUID(),
    name: `Margaret Fernández-O'Neill ${index}`,
    phone: "+12025550143",
    email: `margaret.fernandez${index}@example.com`,
    notes: "Prefers mornings. The dog is friendly, but call before you arrive.",
    messagesOptedOut: false,
    addresses: [
      {
        id: randomUUID(),
        line: `${index} Maple Street, Apartment 12, Springfield, IL 62704`,
        accessNotes: "Side door, code 4410",
        lat: 39.781721,
        lng: -89.650148,
      },
    ],
  };
}

async function saveAndReload(entries) {
  const storage = new CacheStorage("member-1");
  for (const entry of entries) await storage.saveEntry(entry);
  return new CacheStorage("member-1").loadEntries();
}

const listNames = (entries) => entries.map(({ queryKey }) => queryKey[0]).sort();

beforeEach(() => limitStorage(ANDROID_STORAGE_BYTES));

test("5,000 customers fit within Android's limits", async () => {
  const customers = Array.from({ length: 5000 }, (_, index) => buildCustomer(index));

  const [entry] = await saveAndReload([buildEntry("customers", customers)]);

  expect(entry.data).toEqual(customers);
});

test("the oldest entry is evicted when the cache is full", async () => {
  const entries = await saveAndReload([
    buildEntry("middle", LARGE_TEXT, { updatedAt: 2 }),
    buildEntry("oldest", LARGE_TEXT, { updatedAt: 1 }),
    buildEntry("newest", LARGE_TEXT, { updatedAt: 3 }),
  ]);

  expect(listNames(entries)).toEqual(["middle", "newest"]);
});

test("a visited entry never evicts a prefetched one", async () => {
  const entries = await saveAndReload([
    buildEntry("prefetched", LARGE_TEXT.repeat(2), { priority: CACHE_PRIORITIES.prefetched }),
    buildEntry("visited", LARGE_TEXT, { updatedAt: 2 }),
  ]);

  expect(listNames(entries)).toEqual(["prefetched"]);
});

test("an entry that shrinks leaves no rows behind", async () => {
  const entries = await saveAndReload([buildEntry("notes", LARGE_TEXT), buildEntry("notes", "short")]);

  expect(entries).toMatchObject([{ data: "short" }]);
});

test.each(["", "x"])("no row ends inside a surrogate pair, with the prefix %j", async (prefix) => {
  await saveAndReload([buildEntry("notes", prefix + "🔧".repeat(200_000))]);

  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(rows.map(([, row]) => row.isWellFormed())).toEqual([true, true]);
});

test.each([
  ["another member", 'cache:v1:member-2:["jobs"]#0', JSON.stringify(buildEntry("jobs", []))],
  ["another format version", 'cache:v0:member-1:["jobs"]#0', JSON.stringify(buildEntry("jobs", []))],
  ["a corrupt entry", 'cache:v1:member-1:["jobs"]#0', '{"queryKey":["jo'],
])("loading deletes the rows of %s", async (_description, key, row) => {
  await AsyncStorage.setItem(key, row);

  expect(await new CacheStorage("member-1").loadEntries()).toEqual([]);
  expect(await countStoredBytes()).toBe(0);
});
