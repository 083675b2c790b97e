import { Covers } from "@bedroll/app/Cover/Covers";
import { CoverPins } from "@bedroll/app/Storage/CoverPins";
import { openCoverStores } from "@bedroll/app/Storage/coverStores";
import { FakeCover } from "../fakes/FakeCover";
import { FakePhone } from "../fakes/FakePhone";
import { FakeRadio } from "../fakes/FakeRadio";
import { FACTORY_PIN, factoryMemory } from "../fakes/Firmware";
import { VirtualTime } from "../fakes/VirtualTime";

export const RANCH = {
  id: "ranch",
  name: "Ranch truck",
  serial: "BR-1",
  firmware: "2.17",
  reminderMinutes: null,
};
export const TOWN = { ...RANCH, id: "town", name: "Town truck", serial: "BR-2" };
export const MINUTE = 60_000;

/** The app's whole cover layer on a fake phone, with two trucks in range. */
export class Rig {
  time = new VirtualTime();
  trucks = [RANCH, TOWN].map(({ serial }) => new FakeCover(factoryMemory(serial), this.time.world));
  cover = this.trucks[0];
  radio = new FakeRadio(this.trucks, this.time.world);
  phone = new FakePhone(this.time, this.radio);
  pins = new CoverPins(this.phone.ports.secrets, "owner");

  /** A phone that has added both trucks, and is connected to the first. */
  static async live(prepare = () => {}) {
    const rig = new Rig();
    prepare(rig);
    rig.launch();
    for (const [index, { id }] of [RANCH, TOWN].entries()) {
      await rig.pins.confirm(id, FACTORY_PIN);
      rig.app.stores.links.update(id, { bleId: rig.radio.idOf(rig.trucks[index]) });
    }
    rig.remote.choose(RANCH);
    await rig.wait(300);
    return rig;
  }

  launch(garage = [RANCH, TOWN]) {
    this.app?.dispose();
    this.app = new Covers(this.phone.ports, openCoverStores(this.phone.ports.keyValue), this.pins, () => {});
    this.remote = this.app.remote;
    this.app.setGarage(garage);
  }

  get state() {
    return this.remote.live.getState();
  }

  /** The motion commands that reached the first truck. */
  get moves() {
    return this.received("open", "close", "pause").map(({ cmd }) => cmd);
  }

  received(...names) {
    return this.cover.received.filter(({ cmd }) => names.includes(cmd));
  }

  wait(ms) {
    return this.time.advance(ms);
  }

  /** Resolves with "done", or with the message that the owner would see. */
  press(button) {
    return outcomeOf(this.remote.press(this.state.vehicleId, button));
  }

  /** Lets time run until the work ends, and gives its outcome as `press` does. */
  finish(work) {
    return this.time.until(outcomeOf(work));
  }

  /** Makes the first truck's frames vanish whenever they pass the test. */
  lose(test) {
    this.cover.interfere = (frame, packets, send) => test(frame) || send(packets);
  }
}

function outcomeOf(work) {
  return work.then(
    (value) => value ?? "done",
    (error) => error.message,
  );
}

export const halfOpen = ({ cover }) => (cover.memory.pos = 50);
