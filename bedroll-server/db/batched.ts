import DataLoader from "dataloader";
import groupBy from "lodash/groupBy.js";

/** Lookups that arrive together share one query. Nothing is cached, so a change shows at once. */
export function batched<Row>(
  read: (keys: readonly string[]) => Promise<Row[]>,
  keyOf: (row: Row) => string,
): (key: string) => Promise<Row[]> {
  const loader = new DataLoader<string, Row[]>(
    async (keys) => {
      const found = groupBy(await read(keys), keyOf);
      return keys.map((key) => found[key] ?? []);
    },
    { cache: false, batchScheduleFn: (run) => setImmediate(run) },
  );
  return (key) => loader.load(key);
}
