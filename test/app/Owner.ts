import { Gate } from "@bedroll/app/Account/Gate";
import { pino } from "pino";
import { onTestFinished } from "vitest";
import { startBackend } from "../../dev/server/backend";
import { memoryStores } from "../../dev/server/memoryStores";
import { Rig } from "../cover/Rig";
import { PASSWORD } from "../server/Caller";

/** The app without its screens, on a fake phone, against the real routes. */
export class Owner {
  rig = new Rig();
  phone = this.rig.phone;
  stores = memoryStores();

  static async withApp() {
    const owner = new Owner();
    owner.backend = await startBackend({ stores: owner.stores, log: pino({ level: "silent" }) });
    owner.phone.ports.build = { apiUrl: owner.backend.url };
    onTestFinished(() => (owner.gate.stop(), owner.backend.close()));
    await owner.launch();
    return owner;
  }

  get account() {
    return this.gate?.state.getState().account;
  }

  async launch() {
    this.gate?.stop();
    this.gate = new Gate(this.phone.ports);
    await this.gate.start();
  }

  async signUp(email = "owner@example.test") {
    await this.gate.signUp({ email, password: PASSWORD });
    await this.account.queries.refetchQueries();
  }

  async signIn(email = "owner@example.test") {
    await this.gate.signIn({ email, password: PASSWORD });
    await this.account.queries.refetchQueries();
  }
}
