import { foldText } from "@bedroll/contract";
import { getTableColumns, like, sql } from "drizzle-orm";
import type { PgInsertValue, PgTable } from "drizzle-orm/pg-core";
import chunk from "lodash/chunk.js";
import type { DirectoryStore } from "../stores";
import { inTransaction, type Database } from "./connection";
import { dealers, links } from "./tables";

const ROWS_PER_INSERT = 1000;

const { folded, ...dealerFields } = getTableColumns(dealers);
const { position, ...linkFields } = getTableColumns(links);

export function directoryStore(db: Database): DirectoryStore {
  function replace<T extends PgTable>(table: T, rows: PgInsertValue<T>[]): Promise<void> {
    return inTransaction(db, async (tx) => {
      // Readers carry on, but a second import waits, or both lists would remain.
      await tx.execute(sql`lock table ${table} in exclusive mode`);
      await tx.delete(table);
      for (const batch of chunk(rows, ROWS_PER_INSERT)) await tx.insert(table).values(batch);
      await tx.execute(sql`analyze ${table}`);
    });
  }

  return {
    dealers: (q, limit) =>
      db
        .select(dealerFields)
        .from(dealers)
        .where(like(folded, `%${foldText(q).replace(/[\\%_]/g, "\\$&")}%`))
        .orderBy(sql`${folded} collate "C"`)
        .limit(limit),

    links: () => db.select(linkFields).from(links).orderBy(position),

    replaceDealers: (list) =>
      replace(
        dealers,
        list.map((dealer) => ({ ...dealer, folded: `${foldText(dealer.name)}\n${foldText(dealer.city)}` })),
      ),

    replaceLinks: (list) =>
      replace(
        links,
        list.map((link, position) => ({ ...link, position })),
      ),
  };
}
