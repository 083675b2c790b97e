import { COMMAND_UUID, SERVICE_UUID, STATUS_UUID } from "@bedroll/app/Cover/protocol";

const failure = (errorCode, more) => new Error(JSON.stringify({ errorCode, ...more }));

/** react-native-ble-plx's native module, with each platform's quirks, wired to fake covers. */
export class FakeBlePlx {
  ScanEvent = "ScanEvent";
  ReadEvent = "ReadEvent";
  StateChangeEvent = "StateChangeEvent";
  DisconnectionEvent = "DisconnectionEvent";

  constructor(platform, emit) {
    this.android = platform === "android";
    this.emit = emit;
  }

  reset(covers, clock) {
    Object.assign(this, {
      covers,
      clock,
      mtu: 185,
      refusesMtu: false,
      writeFailure: null,
      locationOff: false,
    });
    Object.assign(this, { radioState: "PoweredOn", clients: 0, link: null, stopScan: null });
    /** What went over the air, and each call that a real phone would punish. */
    this.operations = [];
    this.misuse = [];
  }

  idOf(cover) {
    const number = `0${this.covers.indexOf(cover)}`;
    return this.android ? `AA:BB:CC:DD:EE:${number}` : `6F9619FF-8B86-D011-B42D-00C04FC964${number}`;
  }

  setState(state) {
    if (this.android) this.emit(this.StateChangeEvent, "Resetting");
    this.emit(this.StateChangeEvent, (this.radioState = state));
    if (state === "PoweredOn") return;
    this.stopScan?.();
    this.link?.cover.drop();
  }

  async destroyClient() {}
  addListener() {}
  removeListeners() {}

  createClient() {
    this.clients++;
    if (this.android) return;
    const state = this.radioState;
    this.radioState = "Unknown";
    this.clock.after(30, () => this.setState(state));
  }

  async state() {
    return this.radioState;
  }

  async startDeviceScan(uuids, { allowDuplicates }) {
    if (this.stopScan) this.misuse.push("a second scan orphans the first");
    this.operations.push("scan");
    let round = 0;
    const advertise = () => {
      if (this.locationOff) return this.emit(this.ScanEvent, [failure(601).message, null]);
      if (this.android || allowDuplicates) this.stopScan = this.clock.after(100, advertise);
      for (const cover of this.covers.filter(
        ({ advertising }) => advertising && uuids.includes(SERVICE_UUID),
      )) {
        // The name comes only with the scan response.
        const localName = round > 0 ? cover.memory.info.name : null;
        this.emit(this.ScanEvent, [
          null,
          { id: this.idOf(cover), name: null, localName, rssi: cover.rssi, mtu: 23 },
        ]);
      }
      round++;
    };
    this.stopScan = this.clock.after(100, advertise);
  }

  async stopDeviceScan() {
    this.stopScan?.();
    this.stopScan = null;
  }

  async isDeviceConnected(id) {
    return this.link?.id === id && Boolean(this.link.attachment);
  }

  connectToDevice(id, { timeout }) {
    return new Promise((resolve, reject) => {
      const cover = this.covers.find((candidate) => this.idOf(candidate) === id);
      if (this.link) this.misuse.push("overlapping connects");
      if (!cover && !this.android) return reject(failure(id.includes(":") ? 5 : 204));

      const link = (this.link = { id, cover, packetSize: 20, giveUp: reject });
      link.onDrop = () => this.end(link, failure(201, { attErrorCode: this.android ? 8 : null }));
      link.onPacket = (packet) => this.notify(Buffer.from(packet).toString("base64"));
      if (timeout)
        this.clock.after(timeout, () => link.attachment || this.end(link, failure(this.android ? 2 : 3)));
      this.clock.after(50, () => {
        if (this.link !== link || !cover?.advertising) return;
        link.attachment = cover.attach(link);
        resolve({ id, mtu: 23 });
      });
    });
  }

  async cancelDeviceConnection(id) {
    if (this.android && !/^([\dA-F]{2}:){5}[\dA-F]{2}$/.test(id))
      this.misuse.push("a native crash on a bad id");
    const { link } = this;
    await this.takeTime();
    const wasConnected = link?.id === id && link.attachment;
    if (link?.id === id) this.end(link, failure(2));
    if (!wasConnected) throw failure(this.android ? 205 : 2);
    return { id };
  }

  async discoverAllServicesAndCharacteristicsForDevice(id) {
    const link = await this.overTheAir("discover");
    link.discovered = true;
    if (!this.android) link.packetSize = Math.min(this.mtu - 3, 512);
    return { id, mtu: link.packetSize + 3 };
  }

  async servicesForDevice() {
    return [{ uuid: SERVICE_UUID }];
  }

  async requestMTUForDevice(id) {
    const link = await this.overTheAir("mtu");
    if (this.refusesMtu) throw failure(206);
    link.packetSize = Math.min(this.mtu - 3, 512);
    return { id, mtu: this.mtu };
  }

  monitorCharacteristicForDevice(_id, service, characteristic, transaction) {
    this.operations.push("subscribe");
    if (!this.link?.discovered || service + characteristic !== SERVICE_UUID + STATUS_UUID)
      return Promise.reject(failure(404));
    return new Promise((_resolve, reject) => (this.link.monitor = { transaction, reject }));
  }

  async cancelTransaction(transaction) {
    if (this.link?.monitor?.transaction === transaction) this.link.monitor.reject(failure(2));
  }

  async writeCharacteristicForDevice(_id, service, characteristic, value, withResponse) {
    if (this.link?.writing || !withResponse) this.misuse.push("an overlapping or unacknowledged write");
    if (this.link) this.link.writing = true;
    const link = await this.overTheAir("write");
    link.writing = false;
    if (service + characteristic !== SERVICE_UUID + COMMAND_UUID) throw failure(404);
    if (this.writeFailure)
      throw failure(401, { internalMessage: value, reason: value, ...this.writeFailure });
    link.attachment.write(Buffer.from(value, "base64").subarray(0, link.packetSize));
    return {};
  }

  notify(value) {
    if (this.link.monitor) this.emit(this.ReadEvent, [null, { value }, this.link.monitor.transaction]);
  }

  takeTime() {
    return new Promise((resolve) => this.clock.after(10, resolve));
  }

  async overTheAir(operation) {
    const { link } = this;
    this.operations.push(operation);
    await this.takeTime();
    if (!link?.attachment || this.link !== link) throw failure(205);
    return link;
  }

  end(link, error) {
    if (this.link !== link) return;
    this.link = null;
    link.attachment?.detach();
    link.giveUp(error);
    if (link.monitor && !this.android)
      this.emit(this.ReadEvent, [error.message, null, link.monitor.transaction]);
    link.monitor?.reject(this.android ? error : failure(2));
    // Never with an error, and for failed attempts and our own cancels too.
    this.clock.after(5, () => this.emit(this.DisconnectionEvent, [null, { id: link.id }]));
  }
}
