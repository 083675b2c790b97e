import { ok } from "node:assert";
import { RANCH, TOWN } from "./Rig";

const SERIALS = { [RANCH.id]: RANCH.serial, [TOWN.id]: TOWN.serial };
const SHOWN_AS = { open: "opening", close: "closing" };
const OPPOSITE = { open: "close", close: "open" };
const isMoving = (status) => status.motion === "opening" || status.motion === "closing";

/** Joins packets by itself, so that a fault in the app's framing can't hide from the referee too. */
function joiner() {
  let text = "";
  return (packet) => {
    text = /^\{"(cmd|ok|motion)"/.test(packet) ? packet : text + packet;
    if (text.split("{").length !== text.split("}").length || text.includes("\0")) return null;
    const frame = JSON.parse(text);
    text = "";
    return frame;
  };
}

/** Judges a scenario's log by the motion rules. It sees nothing of the app's insides. */
export class Referee {
  link = null;
  newest = null;
  obstacles = { [RANCH.id]: {}, [TOWN.id]: {} };
  vibrationsOwed = 0;

  constructor(tally) {
    this.tally = (what) => (tally[what] = (tally[what] ?? 0) + 1);
  }

  judge(log) {
    for (const entry of log) {
      const { link } = this;
      ok(
        !link?.pauseOwed || link.writing || entry.at === link.freeAt,
        "Rule 4: Pause waited on an idle radio",
      );
      this[entry.kind](entry);
    }
    ok(this.vibrationsOwed === 0, "Rule 6: an obstacle passed without a vibration");
  }

  linked() {
    ok(!this.link, "One link at a time");
    this.link = { hear: joiner(), write: joiner(), pauses: new Map() };
  }

  unlinked() {
    this.link = null;
  }

  left() {
    if (this.newest) this.newest.cancelled = true;
  }

  press({ button, vehicleId, refused, at }) {
    const { link } = this;
    ok(
      refused === (Boolean(link.faulted) && button !== "pause"),
      "Only a motor failure disables Open and Close",
    );
    if (refused) return;
    const opposite = OPPOSITE[button];
    const justTold = link.told && link.told.cmd === opposite && at - link.told.at <= 3000;
    const reverses = link.status.motion === SHOWN_AS[opposite] || justTold;
    this.newest = { button, vehicleId, at, link, reverses, ids: [] };
    if (button === "pause") Object.assign(link, { pauseOwed: true, freeAt: at });
  }

  wrote({ text, at }) {
    const { link } = this;
    ok(link && !link.writing, "One write at a time, on an open link");
    link.writing = true;
    const starts = text.match(/^\{"cmd":"(\w+)/)?.[1];
    if (starts) {
      ok(!link.pauseOwed || starts === "pause", `Rule 4: ${starts} went ahead of Pause`);
      Object.assign(link, { cmd: starts, pauseOwed: false, startedUnder: this.newest });
    }
    if (link.cmd in SHOWN_AS) this.checkMovePacket(link.cmd, at);

    const frame = link.write(text);
    if (frame?.cmd === "pause") this.pauseWritten(frame);
    else if (frame && frame.cmd in SHOWN_AS) this.moveWritten(frame, at);
  }

  acked({ at }) {
    if (this.link) Object.assign(this.link, { writing: false, freeAt: at });
  }

  checkMovePacket(cmd, at) {
    const { link, newest: press } = this;
    ok(press?.button === cmd, "Rule 1: a move that is not the newest press");
    ok(press.link === link, "Rule 1: a press from another connection");
    ok(at - press.at <= 7000, "Rule 1: a stale press");
    ok(!press.cancelled, "Rule 2: a cancelled press");
    ok(!press.answered, "Rule 3: a retry of a move that was answered");
    ok(press.ids.length < 2, "More than one retry");
    ok(!press.reverses || press.stopped, "Rule 5: reversed without a confirmed Pause");
    ok(
      press.ids.length === 0 || link.status.motion !== SHOWN_AS[OPPOSITE[cmd]],
      "Rule 5: a retry reversed the cover",
    );
    ok(!press.overtaken, "Rule 5: reversed a move that the fob had started");
    ok(link.serial === SERIALS[press.vehicleId], "Rule 8: the wrong truck");
  }

  moveWritten({ cmd, id }, at) {
    const { link, newest: press } = this;
    ok(
      press.ids.every((first) => first === id),
      "A retry reuses its id",
    );
    press.ids.push(id);
    link.told = { cmd, at };
    this.obstacles[press.vehicleId].movedSince = true;
    this.tally(press.ids.length > 1 ? "retries" : "moves");
    if (press.reverses) this.tally("reversals");
  }

  pauseWritten({ id }) {
    const { link, newest: press } = this;
    ok((link.pauses.get(id) ?? press) === press, "Rule 4: a Pause was retried after a newer press");
    this.tally(link.pauses.has(id) ? "pauseRetries" : "pauses");
    link.pauses.set(id, link.startedUnder);
    link.told = null;
    press.pauseId = id;
  }

  heard({ text }) {
    const { link, newest: press } = this;
    const frame = link?.hear(text);
    if (!frame) return;
    if (!("ok" in frame)) return this.heardStatus(frame);
    link.serial ??= frame.serial;
    if (press?.pauseId && frame.ok && (frame.id ?? press.pauseId) === press.pauseId) press.stopped = true;
    if (press?.link === link && press.ids.includes(frame.id)) press.answered = true;
  }

  heardStatus(status) {
    const { link, newest: press } = this;
    link.status = status;
    if (status.motion === SHOWN_AS[link.told?.cmd]) link.told = null;
    if (press?.pauseId && !isMoving(status)) press.stopped = true;
    if (press?.ids.length && status.motion === SHOWN_AS[press.button]) press.answered = true;
    if (press?.ids.length && !press.pauseId && status.motion === SHOWN_AS[OPPOSITE[press.button]])
      press.overtaken = true;
    if (link.vehicleId) this.weigh(status);
  }

  /** A status frame counts once the cover is known to be the right one. */
  weigh(status) {
    const { link } = this;
    const memory = this.obstacles[link.vehicleId];
    const isRepeat =
      memory.last?.motion === "obstacle" && memory.last.pos === status.pos && !memory.movedSince;
    memory.last = status;
    if (status.motion === "obstacle" && !isRepeat) {
      memory.movedSince = false;
      this.vibrationsOwed++;
      this.tally("obstacles");
      this.left();
    }
    if (status.motion === "fault" || status.alert === "motor_failure") {
      link.faulted = true;
      this.left();
    }
  }

  vibrated() {
    ok(--this.vibrationsOwed === 0, "Rule 6: not exactly one vibration for each new obstacle");
  }

  showed({ link: state, status, vehicleId }) {
    const { link } = this;
    if (state !== "live") return ok(!status, "Rule 7: a live status without a link");
    ok(
      link?.serial === SERIALS[vehicleId] && link.status,
      "Rule 8: live before the right truck had answered",
    );
    ok(
      status.motion === link.status.motion && status.pos === link.status.pos,
      "Rule 7: showed what was not reported",
    );
    if (link.vehicleId) return;
    link.vehicleId = vehicleId;
    this.weigh(link.status);
  }
}
