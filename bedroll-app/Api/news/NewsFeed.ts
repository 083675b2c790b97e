import type { NewsItem, NewsPage } from "@bedroll/contract";
import { QueryObserver, queryOptions, type QueryClient } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Cancel } from "../../Ports/Clock";
import { persisted, type Shelf } from "../../Storage/persisted";
import type { ApiClient } from "../client";
import { append, arrivals, EMPTY_FEED, replaceTop, revise, type Feed } from "./feed";
import { fetchNewest, type TaggedPage } from "./newest";

interface FeedView {
  shown: Feed;
  /** Articles behind the "New articles" pill. */
  heldBack: number;
  /** Counts the times that held articles were let in, which returns the list to its top. */
  edition: number;
  older: "idle" | "loading" | "failed";
}

/** The list that the reader sees, the newest articles kept on the phone, and which of those are unread. */
export class NewsFeed {
  readonly view = createStore<FeedView>(() => ({
    shown: EMPTY_FEED,
    heldBack: 0,
    edition: 0,
    older: "idle",
  }));
  readonly unread: StoreApi<{ ids: string[] }>;
  readonly query = queryOptions({
    queryKey: ["news"],
    queryFn: ({ client, queryKey }) => fetchNewest(this.api, client.getQueryData(queryKey)),
  });

  private newest: Feed | null = null;
  private beingRead = false;

  constructor(
    private readonly api: ApiClient,
    private readonly queries: QueryClient,
    shelf: Shelf,
  ) {
    this.unread = persisted<{ ids: string[] }>(shelf, "unread", { ids: [] });
  }

  /** Shows the cache before returning, and refreshes now and on each return to the app. */
  start(): Cancel {
    const observer = new QueryObserver(this.queries, { ...this.query, notifyOnChangeProps: ["data"] });
    this.take(observer.getCurrentResult().data);
    return observer.subscribe(({ data }) => this.take(data));
  }

  /** Until the result is called, arrivals are held back so that the list stays still. */
  holdStill(): Cancel {
    this.beingRead = true;
    return () => (this.beingRead = false);
  }

  refresh(): Promise<void> {
    return this.queries.refetchQueries(this.query);
  }

  showHeldBack(): void {
    const { shown, heldBack, edition } = this.view.getState();
    if (heldBack === 0 || !this.newest) return;
    this.view.setState({ shown: replaceTop(shown, this.newest), heldBack: 0, edition: edition + 1 });
  }

  async loadOlder(): Promise<void> {
    const { shown, older } = this.view.getState();
    const cursor = shown.nextCursor;
    if (!cursor || older === "loading") return;
    this.view.setState({ older: "loading" });
    try {
      const page = await this.api.get<NewsPage>("/news", { cursor });
      // A refresh may have changed where the list ends meanwhile.
      this.view.setState(({ shown }) => ({
        older: "idle",
        shown: shown.nextCursor === cursor ? append(shown, page) : shown,
      }));
    } catch {
      this.view.setState({ older: "failed" });
    }
  }

  /** Every article on the phone, newest first. */
  cached(): NewsItem[] {
    return append(this.newest ?? EMPTY_FEED, this.view.getState().shown).items;
  }

  markRead(id: string): void {
    const { ids } = this.unread.getState();
    if (ids.includes(id)) this.unread.setState({ ids: ids.filter((other) => other !== id) });
  }

  markAllRead(): void {
    this.unread.setState({ ids: [] });
  }

  private take(pages: TaggedPage[] | undefined): void {
    if (!pages) return;
    const fresh = pages.reduce(append, EMPTY_FEED);

    // The first fetch has nothing to differ from, so the archive never starts unread.
    const unread = new Set([
      ...this.unread.getState().ids,
      ...arrivals(this.newest ?? fresh, fresh).map(({ id }) => id),
    ]);
    this.unread.setState({ ids: fresh.items.map(({ id }) => id).filter((id) => unread.has(id)) });
    this.newest = fresh;

    const { shown } = this.view.getState();
    const revised = revise(shown, fresh);
    const heldBack = this.beingRead && revised.items.length > 0 ? arrivals(shown, fresh).length : 0;
    this.view.setState({ heldBack, shown: heldBack > 0 ? revised : replaceTop(shown, fresh) });
  }
}
