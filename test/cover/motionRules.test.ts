import { expect, test } from "vitest";
import { proveRules } from "./proveRules";

test.each([
  ["honours ids", false],
  ["ignores and omits ids", true],
])(
  "the motion rules hold through 1,500 random scenarios with a cover that %s",
  async (_, ignoresIds) => {
    const tally = await proveRules({ runs: 1500, seed: ignoresIds ? 1 : 2, ignoresIds });

    expect(tally.moves).toBeGreaterThan(2000);
    expect(tally.reversals).toBeGreaterThan(300);
    expect(tally.obstacles).toBeGreaterThan(300);
    expect(tally.retries).toBeGreaterThan(40);
    expect(tally.pauseRetries).toBeGreaterThan(20);
  },
  120_000,
);
