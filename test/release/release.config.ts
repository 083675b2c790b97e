import { defineConfig } from "vitest/config";

// Apart from `npm test`, since building both phone bundles takes minutes.
export default defineConfig({
  test: { include: ["test/release/*.test.ts"], testTimeout: 900_000, hookTimeout: 900_000 },
});
