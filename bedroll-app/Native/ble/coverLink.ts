import mitt from "mitt";
import pLimit from "p-limit";
import { Platform } from "react-native";
import { BleManager, ScanMode, State } from "react-native-ble-plx";
import { SERVICE_UUID } from "../../Cover/protocol";
import type { Cancel, Clock } from "../../Ports/Clock";
import { LinkError, type CoverLink, type RadioProblem } from "../../Ports/CoverLink";
import { BleChannel } from "./channel";
import { toLinkError } from "./errors";
import { checkPermission } from "./permission";

const MAC_ADDRESS = /^([0-9A-F]{2}:){5}[0-9A-F]{2}$/;

const PROBLEMS: Partial<Record<State, RadioProblem>> = {
  [State.PoweredOff]: "radioOff",
  [State.Unauthorized]: "denied",
  [State.Unsupported]: "unsupported",
};

const isPassing = (state: State): boolean => state === State.Unknown || state === State.Resetting;

export function createCoverLink(clock: Clock): CoverLink {
  const events = mitt<{ radio: boolean }>();
  // Two overlapping connects both fail on Android.
  const oneAtATime = pLimit(1);
  let lastChannel: BleChannel | undefined;
  let instance: BleManager | undefined;

  /** Made on first use, since making it raises iOS's permission prompt. */
  function manager(): BleManager {
    if (!instance) {
      instance = new BleManager();
      instance.onStateChange((state) => isPassing(state) || events.emit("radio", state === State.PoweredOn));
    }
    return instance;
  }

  function onRadioChange(listener: (on: boolean) => void): Cancel {
    events.on("radio", listener);
    return () => events.off("radio", listener);
  }

  async function settledState(): Promise<State> {
    let stopListening: Cancel | undefined;
    const changed = new Promise((resolve) => (stopListening = onRadioChange(resolve)));
    try {
      const state = await manager().state();
      return isPassing(state) ? await changed.then(settledState) : state;
    } catch (error) {
      throw toLinkError(error);
    } finally {
      stopListening?.();
    }
  }

  return {
    onRadioChange,

    async ready(ask) {
      await checkPermission(ask);
      const problem = PROBLEMS[await settledState()];
      if (problem) throw new LinkError(problem);
    },

    scan(onSighting, onFailure) {
      let scanning = true;
      const stop = (): void => {
        if (!scanning) return;
        scanning = false;
        stopWatchingRadio();
        manager()
          .stopDeviceScan()
          .catch(() => {});
      };
      const fail = (error: unknown): void => {
        if (!scanning) return;
        stop();
        onFailure(toLinkError(error));
      };
      const stopWatchingRadio = onRadioChange((on) => on || fail(new LinkError("radioOff")));

      // Repeats keep the signal fresh, and bring the name, which comes only in the scan response.
      const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
      manager()
        .startDeviceScan([SERVICE_UUID], options, (error, device) => {
          if (device) onSighting({ id: device.id, name: device.localName ?? device.name, rssi: device.rssi });
          else fail(error);
        })
        .catch(fail);
      return stop;
    },

    connect: (id, channelEvents, signal) =>
      oneAtATime(async () => {
        // Any other id crashes Android natively when the attempt is cleaned up.
        if (Platform.OS === "android" && !MAC_ADDRESS.test(id)) throw new LinkError("unknownId");
        await lastChannel?.released;
        if (signal.aborted) throw new LinkError("cancelled");
        lastChannel = new BleChannel(manager(), id, channelEvents);
        return lastChannel.open(clock, signal);
      }),
  };
}
