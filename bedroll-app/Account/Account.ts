import type { ContactMessage, User } from "@bedroll/contract";
import type { QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";
import { ApiClient } from "../Api/client";
import { Garage } from "../Api/Garage";
import { NewsFeed } from "../Api/news/NewsFeed";
import { openQueryCache } from "../Api/queryCache";
import { Covers } from "../Cover/Covers";
import type { DeviceInfo } from "../Cover/protocol";
import { PlainError } from "../helper/PlainError";
import type { Ports } from "../Ports";
import type { Cancel } from "../Ports/Clock";
import { openAccountShelf } from "../Storage/accountShelf";
import { CoverPins } from "../Storage/CoverPins";
import { openCoverStores } from "../Storage/coverStores";
import { persisted } from "../Storage/persisted";
import { AppLock } from "./AppLock";

const LAST_SEEN_SYNC_MS = 10 * 60_000;

/** All that runs while one user is signed in. It starts from phone storage and waits for no server. */
export class Account {
  readonly api: ApiClient;
  readonly queries: QueryClient;
  readonly garage: Garage;
  readonly covers: Covers;
  readonly news: NewsFeed;
  readonly lock: AppLock;
  readonly preferences: StoreApi<{ pushEnabled: boolean }>;
  readonly contactDraft: StoreApi<ContactMessage>;

  private readonly pins: CoverPins;
  private readonly endings: Cancel[];

  constructor(
    private readonly ports: Ports,
    readonly user: User,
    token: string,
    private readonly onSignedOut: (reason?: string) => void,
  ) {
    const shelf = openAccountShelf(ports.keyValue, user.id);
    this.api = new ApiClient(ports, token, () =>
      onSignedOut("You've been signed out. Sign in again to continue."),
    );
    this.queries = openQueryCache(shelf);
    this.garage = new Garage(this.api, this.queries);
    this.news = new NewsFeed(this.api, this.queries, shelf);
    this.lock = new AppLock(ports, shelf, onSignedOut);
    this.pins = new CoverPins(ports.secrets, user.id);
    this.covers = new Covers(ports, openCoverStores(shelf), this.pins, (id, info) =>
      this.syncVehicle(id, info),
    );
    this.preferences = persisted<{ pushEnabled: boolean }>(shelf, "preferences", { pushEnabled: false });
    this.contactDraft = persisted(shelf, "contact-draft", { subject: "", message: "" });

    this.endings = [
      shelf.close,
      this.lock.dispose,
      this.suspendLinkWhileLocked(),
      this.garage.watch((vehicles) => this.covers.setGarage(vehicles)),
      this.news.start(),
      ports.push.onMessage(() => void this.news.refresh()),
    ];
  }

  async setPush(pushEnabled: boolean): Promise<void> {
    const { notifier, push } = this.ports;
    if (!pushEnabled) {
      await this.api.send("DELETE", "/push-token");
      await push.unregister();
    } else if ((await notifier.askPermission()) === "granted") {
      await this.api
        .send("PUT", "/push-token", { token: await push.register() })
        .catch(async (error: unknown) => {
          await push.unregister();
          throw error;
        });
    } else {
      throw new PlainError("Allow Bedroll's notifications in the phone's settings first.");
    }
    this.preferences.setState({ pushEnabled });
  }

  /** Works offline too: the phone forgets the token whether or not the server hears of it. */
  signOut(): void {
    this.api.send("POST", "/auth/logout").catch(() => {});
    this.onSignedOut();
  }

  async delete(): Promise<void> {
    await this.api.send("DELETE", "/account");
    this.onSignedOut("Your account was deleted.");
    await this.pins.keepOnly(() => false);
  }

  close(): void {
    this.endings.forEach((end) => end());
    this.covers.dispose();
    this.queries.clear();
  }

  private suspendLinkWhileLocked(): Cancel {
    let resume: Cancel | undefined;
    const follow = ({ locked }: { locked: boolean }): void => {
      const resumeEarlier = resume;
      resume = locked ? this.covers.remote.suspend() : undefined;
      resumeEarlier?.();
    };
    follow(this.lock.state.getState());
    return this.lock.state.subscribe(follow);
  }

  private syncVehicle(id: string, { firmware, firmwareDate }: DeviceInfo): void {
    const now = this.ports.clock.now();
    const vehicle = this.garage.find(id);
    const isRecent = now - Date.parse(vehicle?.lastSeenAt ?? "") < LAST_SEEN_SYNC_MS;
    if (isRecent && vehicle?.firmware === firmware && vehicle.firmwareDate === firmwareDate) return;
    // Writes are not queued: the next connection tries again.
    this.garage
      .change(id, { firmware, firmwareDate, lastSeenAt: new Date(now).toISOString() })
      .catch(() => {});
  }
}
