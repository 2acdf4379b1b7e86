import type { Page } from '@playwright/test';

/** The keys, and the values that are text, of the preview's databases whose names start so. */
async function storedEntries(page: Page, prefix: string): Promise<[string, string][]> {
  const json = await page.evaluate(async (wanted) => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const entries = [];
    for (const { name } of await indexedDB.databases()) {
      if (!name.startsWith(wanted)) continue;
      const database = await resultOf(indexedDB.open(name));
      const [table] = database.objectStoreNames;
      const rows = database.transaction(table).objectStore(table);
      const [keys, values] = await Promise.all([rows.getAllKeys(), rows.getAll()].map(resultOf));
      keys.forEach((key, at) => entries.push([key, values[at]]));
    }
    return JSON.stringify(entries);
  }, prefix);
  return JSON.parse(json);
}

/** Every key and value in the phone's stores. */
export const storedValues = (page: Page) => storedEntries(page, 'store-');

/** The names of an account's photos on the phone. */
export const storedPhotos = async (page: Page, { id }: { id: string }) =>
  (await storedEntries(page, `photos-${id}`)).map(([name]) => name);
