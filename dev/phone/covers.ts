import { createStore } from "zustand/vanilla";
import { FakeCover, type Faults } from "../../test/fakes/FakeCover";
import { FakeRadio } from "../../test/fakes/FakeRadio";
import { factoryMemory, type CoverMemory } from "../../test/fakes/Firmware";
import { worldClock } from "./clock";
import { system } from "./system";

const SAMPLES = [
  { serial: "BR-24A0172", rssi: -52, counters: { cycles: 1284, whiteSeconds: 153_000, redSeconds: 426_240 } },
  { serial: "BR-24A0388", rssi: -70, counters: { cycles: 96, whiteSeconds: 5400, redSeconds: 12_600 } },
  { serial: "BR-25C1049", rssi: -84, counters: { cycles: 3, whiteSeconds: 0, redSeconds: 0 } },
];

const saved: { memory: CoverMemory; faults: Faults }[] = JSON.parse(localStorage.getItem("covers") ?? "[]");

/** Changes whenever any cover does. */
export const coverActivity = createStore(() => ({}));

export const covers = SAMPLES.map(({ serial, rssi, counters }, index) => {
  const log = [{ ts: "2026-09-20T15:02:11.000Z", event: "boot", detail: "first power-up" }];
  const cover = new FakeCover(
    saved[index]?.memory ?? { ...factoryMemory(serial), counters, log },
    worldClock,
  );
  cover.rssi = rssi;
  cover.setFaults(saved[index]?.faults ?? {});
  cover.onActivity = () => coverActivity.setState({});
  return cover;
});

addEventListener("pagehide", () => {
  localStorage.setItem("covers", JSON.stringify(covers.map(({ memory, faults }) => ({ memory, faults }))));
});

export const radio = new FakeRadio(covers, worldClock);
radio.problem = system.getState().radioProblem;
system.subscribe(({ radioProblem }) => radioProblem !== radio.problem && radio.setProblem(radioProblem));
