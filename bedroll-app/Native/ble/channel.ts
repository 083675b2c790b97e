import base64 from "react-native-base64";
import type { BleManager, Subscription } from "react-native-ble-plx";
import { COMMAND_UUID, SERVICE_UUID, STATUS_UUID } from "../../Cover/protocol";
import type { Clock } from "../../Ports/Clock";
import { LinkError, type Channel, type ChannelEvents } from "../../Ports/CoverLink";
import { toLinkError } from "./errors";

const CONNECT_MS = 4000;
/** The library's timeout ends once connected, and iOS puts none on discovery. */
const SET_UP_MS = 15_000;
const LEAST_MTU = 23;
const MOST_MTU = 517;

/** One connection, from dialling to its end. */
export class BleChannel implements Channel {
  packetSize = LEAST_MTU - 3;
  /** Settles once the system has let the connection go. */
  released: Promise<unknown> = Promise.resolve();

  private stage: "opening" | "open" | "closed" = "opening";
  private readonly subscriptions: Subscription[] = [];
  private giveUp?: (error: LinkError) => void;

  constructor(
    private readonly manager: BleManager,
    private readonly id: string,
    private readonly events: ChannelEvents,
  ) {}

  open(clock: Clock, signal: AbortSignal): Promise<Channel> {
    const stopDeadline = clock.after(SET_UP_MS, () => this.fail(new LinkError("unreachable", "set-up hung")));
    const abort = (): void => this.fail(new LinkError("cancelled"));
    signal.addEventListener("abort", abort);
    return new Promise<Channel>((resolve, reject) => {
      this.giveUp = reject;
      this.setUp().then(
        () => resolve(this),
        (error: unknown) => this.fail(toLinkError(error)),
      );
    }).finally(() => {
      stopDeadline();
      signal.removeEventListener("abort", abort);
    });
  }

  async write(packet: Uint8Array): Promise<void> {
    const value = base64.encodeFromByteArray(packet);
    await this.manager
      .writeCharacteristicWithResponseForDevice(this.id, SERVICE_UUID, COMMAND_UUID, value)
      .catch((error: unknown) => {
        throw toLinkError(error);
      });
  }

  close(): void {
    if (this.stage === "closed") return;
    this.stage = "closed";
    this.subscriptions.forEach((subscription) => subscription.remove());
    // This rejects whenever there was nothing left to cancel.
    this.released = this.manager.cancelDeviceConnection(this.id).catch(() => {});
  }

  private async setUp(): Promise<void> {
    const { manager, id } = this;
    await this.unlessClosed(manager.connectToDevice(id, { timeout: CONNECT_MS }));
    // Only now, since the event also fires for the last connection and for a failed attempt.
    this.subscriptions.push(manager.onDeviceDisconnected(id, () => this.fail(new LinkError("unreachable"))));
    await this.unlessClosed(manager.discoverAllServicesAndCharacteristicsForDevice(id));

    // Asked apart from connecting, since some phones refuse it, and iOS knows it only after discovery.
    const agreed = await this.unlessClosed(manager.requestMTUForDevice(id, MOST_MTU).catch(() => null));
    this.packetSize = Math.min((agreed?.mtu ?? LEAST_MTU) - 3, 512);

    const monitor = manager.monitorCharacteristicForDevice(
      id,
      SERVICE_UUID,
      STATUS_UUID,
      (error, characteristic) => {
        if (error) return this.fail(toLinkError(error));
        // The decoder turns an empty value into NULs.
        if (!characteristic?.value || this.stage !== "open") return;
        this.events.onPacket(
          Uint8Array.from(base64.decode(characteristic.value), (byte) => byte.charCodeAt(0)),
        );
      },
    );
    this.subscriptions.push(monitor);
    this.stage = "open";
  }

  private async unlessClosed<T>(step: Promise<T>): Promise<T> {
    const result = await step;
    if (this.stage === "closed") throw new LinkError("cancelled");
    return result;
  }

  private fail(error: LinkError): void {
    const { stage } = this;
    this.close();
    if (stage === "opening") this.giveUp?.(error);
    if (stage === "open") this.events.onDrop(error);
  }
}
