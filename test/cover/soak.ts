import { fork } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import pLimit from "p-limit";
import { proveRules } from "./proveRules";

const RUNS_PER_SEED = 10_000;
const [runs = 1_000_000, seed] = process.argv.slice(2).map(Number);

if (seed !== undefined) {
  const tally = await proveRules({ runs, seed, ignoresIds: seed % 2 === 1 });
  if (process.send) process.send(tally);
  else console.log(tally);
} else {
  const total = {};
  const seeds = Array.from({ length: Math.ceil(runs / RUNS_PER_SEED) }, (_, index) => 100 + index);
  await pLimit(availableParallelism()).map(seeds, async (seed) => {
    const worker = fork(import.meta.filename, [String(RUNS_PER_SEED), String(seed)]);
    worker.on("message", (tally) =>
      Object.entries(tally).forEach(([what, count]) => (total[what] = (total[what] ?? 0) + count)),
    );
    const [code] = await once(worker, "close");
    if (code !== 0)
      throw new Error(`A rule was broken. Repeat it with: npm run soak -- ${RUNS_PER_SEED} ${seed}`);
  });
  console.log(`${seeds.length * RUNS_PER_SEED} scenarios kept every motion rule. They contained:`, total);
}
