import type { ContentLink, Dealer, NewVehicle, PushMessage, Vehicle, VehicleChange } from "@bedroll/contract";
import type { IRateLimiterOptions, RateLimiterAbstract } from "rate-limiter-flexible";

export interface Account {
  id: string;
  email: string;
  passwordHash: string;
  createdAt: Date;
}

/** One signed-in phone. */
export interface SignIn {
  tokenHash: string;
  userId: string;
  usedAt: Date;
}

export interface ResetCode {
  userId: string;
  codeHash: string;
  expiresAt: Date;
  tries: number;
}

export interface Article {
  id: string;
  /** Its file's name, without the ending. */
  name: string;
  title: string;
  body: string;
  imageUrl: string | null;
  publishedAt: Date;
  /** When readers could first see it, which is later than `publishedAt` for a backdated article. */
  liveAt: Date;
  withdrawn: boolean;
}

export interface NewsQuery {
  now: Date;
  before?: Pick<Article, "publishedAt" | "id">;
  q: string;
  limit: number;
}

/** Each method is atomic. */
export interface AccountStore {
  /** False if the email is taken. */
  create(account: Account): Promise<boolean>;
  byEmail(email: string): Promise<Account | undefined>;
  byId(userId: string): Promise<Account | undefined>;
  /** With everything that belongs to it. */
  remove(userId: string): Promise<void>;
  /** Also ends the reset code and every other sign-in. False if the password changed since `account` was read. */
  setPassword(account: Account, passwordHash: string, keptTokenHash?: string): Promise<boolean>;
  saveResetCode(code: ResetCode): Promise<void>;
  /** Counts a try, and returns the code with that try included. */
  tryResetCode(userId: string): Promise<ResetCode | undefined>;
}

export interface SignInStore {
  /** False if the password changed since `account` was read. */
  create(account: Account, signIn: SignIn): Promise<boolean>;
  find(tokenHash: string): Promise<SignIn | undefined>;
  touch(tokenHash: string, usedAt: Date): Promise<void>;
  remove(tokenHash: string): Promise<void>;
  /** The time is kept from the first registration until the token is removed. */
  setPushToken(tokenHash: string, pushToken: string | null, now: Date): Promise<void>;
  pushSince(tokenHash: string): Promise<Date | null>;
}

export interface VehicleStore {
  list(userId: string): Promise<Vehicle[]>;
  /** Adds unless the garage has the serial or `limit` vehicles. Undefined when there is no room. */
  add(
    userId: string,
    vehicle: NewVehicle,
    limit: number,
  ): Promise<{ vehicle: Vehicle; isNew: boolean } | undefined>;
  change(userId: string, id: string, change: VehicleChange): Promise<Vehicle | undefined>;
  remove(userId: string, id: string): Promise<boolean>;
}

export interface NewsStore {
  /** Live articles, newest first. */
  page(query: NewsQuery): Promise<Article[]>;
  findLive(id: string, now: Date): Promise<Article | undefined>;
  wentLive(since: Date, now: Date, limit: number): Promise<PushMessage[]>;
  named(names: string[]): Promise<Article[]>;
  /** Every article, live or not, newest first. */
  headlines(): Promise<Pick<Article, "name" | "title" | "publishedAt" | "withdrawn">[]>;
  /** All or none, replacing by name. */
  save(articles: Article[]): Promise<void>;
}

export interface DirectoryStore {
  dealers(q: string, limit: number): Promise<Dealer[]>;
  links(): Promise<ContentLink[]>;
  replaceDealers(dealers: Dealer[]): Promise<void>;
  replaceLinks(links: ContentLink[]): Promise<void>;
}

/** What the routes need from a database. */
export interface Stores {
  accounts: AccountStore;
  signIns: SignInStore;
  vehicles: VehicleStore;
  news: NewsStore;
  directory: DirectoryStore;
  limiter(options: IRateLimiterOptions): Pick<RateLimiterAbstract, "consume" | "reward" | "delete">;
  ping(): Promise<void>;
}

export class StoreUnavailable extends Error {}
