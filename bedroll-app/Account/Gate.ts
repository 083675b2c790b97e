import type { Credentials, PasswordReset, SignedIn, User } from "@bedroll/contract";
import { createStore, type StoreApi } from "zustand/vanilla";
import { ApiClient } from "../Api/client";
import type { Ports } from "../Ports";
import { eraseShelves } from "../Storage/accountShelf";
import { persisted } from "../Storage/persisted";
import { APP_PIN, SESSION_TOKEN } from "../Storage/secretNames";
import { Account } from "./Account";

interface GateState {
  starting: boolean;
  account: Account | null;
  /** Why the user finds themselves signed out. */
  reason?: string;
}

/** Signs in and out, and owns the Account in between. */
export class Gate {
  readonly state = createStore<GateState>(() => ({ starting: true, account: null }));

  private readonly api: ApiClient;
  private readonly saved: StoreApi<{ user: User | null }>;
  private runs = 0;
  private clearing: Promise<unknown> = Promise.resolve();

  constructor(private readonly ports: Ports) {
    this.api = new ApiClient(ports);
    this.saved = persisted<{ user: User | null }>(ports.keyValue, "signed-in", { user: null });
  }

  async start(): Promise<void> {
    const run = ++this.runs;
    const { user } = this.saved.getState();
    const token = user && (await this.ports.secrets.get(SESSION_TOKEN).catch(this.ports.crashReports.report));
    if (run !== this.runs) return;
    if (user && token) this.open({ user, token });
    else this.state.setState({ starting: false });
  }

  /** Android can unmount the app and keep its JavaScript running, which must not leave a link behind. */
  stop(): void {
    this.runs++;
    this.state.getState().account?.close();
    this.state.setState({ starting: true, account: null });
  }

  signUp(credentials: Credentials): Promise<void> {
    return this.enter("/auth/signup", credentials);
  }

  signIn(credentials: Credentials): Promise<void> {
    return this.enter("/auth/login", credentials);
  }

  askForResetCode(email: string): Promise<void> {
    return this.api.send("POST", "/auth/forgot", { email });
  }

  async resetPassword(reset: PasswordReset): Promise<void> {
    await this.api.send("POST", "/auth/reset", reset);
    await this.signIn({ email: reset.email, password: reset.password });
  }

  private async enter(route: string, credentials: Credentials): Promise<void> {
    const signedIn = await this.api.send<SignedIn>("POST", route, credentials);
    // An unreadable keychain leads here with the last user's data still on the phone.
    const last = this.saved.getState().user;
    if (last && last.id !== signedIn.user.id) this.clearPhone();
    await this.clearing;

    await this.ports.secrets.set(SESSION_TOKEN, signedIn.token);
    this.saved.setState({ user: signedIn.user });
    const account = this.open(signedIn);
    account.lock.unlock();
    // A push token ends with its sign-in.
    if (account.preferences.getState().pushEnabled) {
      account.setPush(true).catch(() => account.preferences.setState({ pushEnabled: false }));
    }
  }

  private open({ user, token }: SignedIn): Account {
    const account: Account = new Account(this.ports, user, token, (reason) => {
      // A late 401 for an earlier sign-in must not end this one.
      if (this.state.getState().account !== account) return;
      account.close();
      this.clearPhone();
      this.state.setState({ account: null, reason });
    });
    this.state.setState({ starting: false, account, reason: undefined });
    return account;
  }

  /** The covers' PINs stay, for that account's next sign-in. */
  private clearPhone(): void {
    const { keyValue, secrets, notifier, push, handoff, crashReports } = this.ports;
    this.saved.setState({ user: null });
    eraseShelves(keyValue);
    const steps = [
      secrets.remove(SESSION_TOKEN),
      secrets.remove(APP_PIN),
      push.unregister(),
      notifier.cancelAll(),
      handoff.eraseSharedFiles(),
    ];
    this.clearing = Promise.all(steps.map((step) => step.catch(crashReports.report)));
  }
}
