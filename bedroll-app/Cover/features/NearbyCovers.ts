import { createStore } from "zustand/vanilla";
import type { Cancel } from "../../Ports/Clock";
import type { RadioProblem, Sighting } from "../../Ports/CoverLink";
import { isRadioProblem, linkStateAfter } from "../link/linkState";
import type { CoverParts } from "../parts";
import { advertisedSerial } from "../protocol";

export interface NearbyCover {
  bleId: string;
  name: string;
  serial: string;
  signal: "Strong" | "Fair" | "Weak";
}

interface Nearby {
  problem: RadioProblem | "scanFailed" | null;
  /** In the order first seen, so that no row moves under a finger. */
  covers: NearbyCover[];
}

/** The scan list of Add cover. */
export class NearbyCovers {
  readonly state = createStore<Nearby>(() => ({ problem: null, covers: [] }));
  private stopScan?: Cancel;

  constructor(private readonly parts: CoverParts) {}

  /** Scans whenever the app is on screen and the radio allows, until the result is called. */
  watch(): Cancel {
    const { presence, coverLink } = this.parts.ports;
    const restart = (): void => (presence.onScreen() ? this.scan(false) : this.stopScan?.());
    const subscriptions = [presence.onChange(restart), coverLink.onRadioChange(restart)];
    this.scan(true);
    return () => [...subscriptions, this.stopScan].forEach((cancel) => cancel?.());
  }

  scan(ask: boolean): void {
    const { ports, scanner } = this.parts;
    let stopped = false;
    this.stopScan?.();
    this.stopScan = () => (stopped = true);

    const onFailure = (error: unknown): void => {
      if (stopped) return;
      const state = linkStateAfter(error);
      if (!isRadioProblem(state)) ports.crashReports.report(error);
      this.state.setState({ problem: isRadioProblem(state) ? state : "scanFailed", covers: [] });
    };
    ports.coverLink.ready(ask).then(() => {
      if (stopped) return;
      this.state.setState({ problem: null });
      this.stopScan = scanner.watch({ onSighting: (sighting) => this.note(sighting), onFailure });
    }, onFailure);
  }

  private note({ id, name, rssi }: Sighting): void {
    const serial = advertisedSerial(name);
    if (!name || !serial) return;
    const seen: NearbyCover = { bleId: id, name, serial, signal: signalOf(rssi ?? -Infinity) };
    const { covers } = this.state.getState();
    const known = covers.find((cover) => cover.serial === serial);
    if (known?.signal === seen.signal && known.bleId === id) return;
    this.state.setState({
      covers: known ? covers.map((cover) => (cover === known ? seen : cover)) : [...covers, seen],
    });
  }
}

function signalOf(rssi: number): NearbyCover["signal"] {
  if (rssi >= -62) return "Strong";
  return rssi >= -78 ? "Fair" : "Weak";
}
