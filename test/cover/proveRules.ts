import fc from "fast-check";
import { Referee } from "./Referee";
import { play, scenarios } from "./scenario";

/** Throws with the smallest failing scenario, or returns a count of what the runs contained. */
export async function proveRules({ runs, seed, ignoresIds }) {
  const tally = {};
  const property = fc.asyncProperty(scenarios, async (scenario) => {
    new Referee(tally).judge(await play(scenario, ignoresIds));
  });
  await fc.assert(property, { numRuns: runs, seed });
  return tally;
}
