import type { LinkCategory, ReminderMinutes } from "@bedroll/contract";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
  varchar,
} from "drizzle-orm/pg-core";

// Milliseconds, as in JavaScript, so that a time read into a cursor compares equal when it comes back.
const TIME = { withTimezone: true, precision: 3 } as const;
const OWNED = { onDelete: "cascade" } as const;
const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });

export const users = pgTable("users", {
  id: uuid("id").primaryKey(),
  email: text("email").notNull().unique(),
  passwordHash: text("password_hash").notNull(),
  createdAt: timestamp("created_at", TIME).notNull(),
});

export const signIns = pgTable(
  "sign_ins",
  {
    tokenHash: text("token_hash").primaryKey(),
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id, OWNED),
    usedAt: timestamp("used_at", TIME).notNull(),
    pushToken: text("push_token"),
    pushSince: timestamp("push_since", TIME),
  },
  (table) => [index().on(table.userId)],
);

export const resetCodes = pgTable("reset_codes", {
  userId: uuid("user_id")
    .primaryKey()
    .references(() => users.id, OWNED),
  codeHash: text("code_hash").notNull(),
  expiresAt: timestamp("expires_at", TIME).notNull(),
  tries: integer("tries").notNull(),
});

export const vehicles = pgTable(
  "vehicles",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id, OWNED),
    name: text("name").notNull(),
    serial: text("serial").notNull(),
    bleId: text("ble_id").notNull(),
    model: text("model").notNull(),
    hardware: text("hardware").notNull(),
    firmware: text("firmware").notNull(),
    firmwareDate: date("firmware_date").notNull(),
    lastSeenAt: timestamp("last_seen_at", TIME),
    reminderMinutes: integer("reminder_minutes").$type<ReminderMinutes>(),
    createdAt: timestamp("created_at", TIME).notNull().defaultNow(),
  },
  (table) => [unique().on(table.userId, table.serial)],
);

export const articles = pgTable(
  "articles",
  {
    id: uuid("id").primaryKey(),
    name: text("name").notNull().unique(),
    title: text("title").notNull(),
    body: text("body").notNull(),
    imageUrl: text("image_url"),
    publishedAt: timestamp("published_at", TIME).notNull(),
    liveAt: timestamp("live_at", TIME).notNull(),
    withdrawn: boolean("withdrawn").notNull(),
    words: tsvector("words").notNull(),
  },
  (table) => [
    index().on(table.publishedAt, table.id),
    index().on(table.liveAt),
    index().using("gin", table.words).with({ fastupdate: "off" }),
  ],
);

export const dealers = pgTable(
  "dealers",
  {
    id: uuid("id").primaryKey(),
    name: text("name").notNull(),
    city: text("city").notNull(),
    lat: doublePrecision("lat").notNull(),
    lng: doublePrecision("lng").notNull(),
    phone: text("phone").notNull(),
    /** The name and the city, a line each, without case or accents. */
    folded: text("folded").notNull(),
  },
  (table) => [
    index("dealers_order_index").on(sql`${table.folded} collate "C"`),
    index().using("gin", table.folded.op("gin_trgm_ops")).with({ fastupdate: "off" }),
  ],
);

export const links = pgTable("links", {
  id: uuid("id").primaryKey(),
  position: integer("position").notNull(),
  category: text("category").$type<LinkCategory>().notNull(),
  title: text("title").notNull(),
  url: text("url").notNull(),
});

/** The columns, in this order, are rate-limiter-flexible's. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar("key", { length: 255 }).primaryKey(),
  points: integer("points").notNull().default(0),
  expire: bigint("expire", { mode: "number" }),
});
