import { readFileSync } from "node:fs";
import { startVitest } from "vitest/node";

/** Each guard of the motion rules: its file under Cover/, its text, and that text with the guard taken out. */
const GUARDS = {
  "1: only the newest press": ["MotionRules", "return this.newest === press && ", "return "],
  "1: within 7 s": ["MotionRules", " && age <= FRESH_MS", ""],
  "1: a clock set back": ["MotionRules", " && age >= 0", ""],
  "1: checked before every packet": [
    "wire/Outbox",
    "!parcel.wanted()",
    "(packet === packets[0] && !parcel.wanted())",
  ],
  "1: a hung write drops the link": [
    "wire/Outbox",
    'this.onBroken(new LinkError("failed", "write hung"))',
    "0",
  ],
  "2: a dropped link": ["wire/Requests", "this.outbox.close();", ""],
  "2: an obstacle cancels": ["MotionRules", "newObstacle || this.motorFailed", "this.motorFailed"],
  "2: a fault cancels": ["MotionRules", "newObstacle || this.motorFailed", "newObstacle"],
  "2: leaving the screen cancels": ["Remote", "if (!onScreen) rules.cancelMove();", ""],
  "2: a motor failure holds": ["MotionRules", "this.motorFailed ||=", "this.motorFailed ="],
  "3: movement is an answer": ["MotionRules", "press.settle?.();", ";"],
  "3: a reply without an id": ["MotionRules", "reply.id !== undefined || !isMoving(this.status)", "true"],
  "3: a stale stopped frame": ["MotionRules", " && (isMoving(before) || !this.justTold())", ""],
  "4: Pause goes first": ["wire/Outbox", 'if (cmd === "pause") return 0;', ""],
  "4: Pause waits for no reply": [
    "link/Session",
    "this.requests.send(command, terms)",
    "this.oneAtATime(() => this.requests.send(command, terms))",
  ],
  "4: Pause with a failed motor": [
    "MotionRules",
    'button !== "pause" && this.motorFailed',
    "this.motorFailed",
  ],
  "4: a newer press ends its retry": ["MotionRules", "!isRetry || this.newest === press", "true"],
  "5: moving the other way": ["MotionRules", "this.status?.motion === SHOWN_AS[move] || ", ""],
  "5: just told to": ["MotionRules", " || this.justTold() === move", ""],
  "5: waits for the Pause": [
    "MotionRules",
    "await this.pause(press);",
    'await Promise.race([this.pause(press), ...(button === "pause" ? [] : [0])]);',
  ],
  "5: not if the Pause fails": [
    "MotionRules",
    "await this.pause(press);",
    "await this.pause(press).catch(() => {});",
  ],
  "5: the fob got there first": ["MotionRules", "press.released && begins", "false && begins"],
  "5: a retry never reverses": ["MotionRules", " && !(isRetry && wouldReverse())", ""],
  "6: new after a written move": ["ObstacleMemory", "this.movedSince || ", ""],
  "6: one vibration each": ["ObstacleMemory", "return isNew;", "return true;"],
  "7: silence is questioned": [
    "link/Session",
    "after(SILENCE_MS, () => this.poll())",
    "after(SILENCE_MS, () => {})",
  ],
  "7: asked on return": ["link/Session", "onChange(() => this.poll())", "onChange(() => {})"],
  "8: the right serial": ["link/Session", "reply.serial !== serial", "false"],
  "8: the right vehicle": ["Remote", "this.current?.id !== vehicleId", "!this.current"],
  "a retry reuses its id": ["wire/Requests", "exchange.id ??= ", "exchange.id = "],
  "one retry only": ["wire/Requests", "if (!isRetry && ", "if ("],
};

/** Runs the cover's tests with one change made as the file is loaded. Nothing on disk is touched. */
async function firstFailure(file, guard, without) {
  const path = `bedroll-app/Cover/${file}.ts`;
  if (!readFileSync(path, "utf8").includes(guard)) throw new Error(`${path} no longer has: ${guard}`);
  const transform = (code, id) => (id.endsWith(path) ? code.replace(guard, without) : null);
  const options = {
    config: false,
    dir: "test/cover",
    watch: false,
    bail: 1,
    reporters: [{}],
    testTimeout: 60_000,
  };
  const vitest = await startVitest("test", [], options, {
    plugins: [{ name: "mutate", enforce: "pre", transform }],
  });
  await vitest.close();
  return vitest.state.getTestModules().flatMap((module) => [...module.children.allTests("failed")])[0]?.name;
}

if (await firstFailure("Remote", "", "")) throw new Error("The tests fail with every guard in place");
let survivors = 0;
for (const [name, change] of Object.entries(GUARDS).filter(([name]) =>
  name.includes(process.argv[2] ?? ""),
)) {
  const failure = await firstFailure(...change);
  if (!failure) survivors++;
  console.log(`${name.padEnd(34)} ${failure ? `caught by: ${failure}` : "NOT CAUGHT"}`);
}
process.exit(survivors === 0 ? 0 : 1);
