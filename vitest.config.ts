import { defineConfig } from "vitest/config";

const project = (name, options) => ({
  test: { name, include: [`test/${name}/*.test.ts`], testTimeout: 60_000, hookTimeout: 60_000, ...options },
});

export default defineConfig({
  test: {
    // Browser tests spend most of their time waiting, so even two cores take three files at once.
    maxWorkers: 3,
    projects: [
      project("cover"),
      project("app"),
      project("server", { globalSetup: ["test/server/database.ts"], expect: { poll: { timeout: 10_000 } } }),
      project("browser", {
        globalSetup: ["test/server/database.ts", "test/browser/preview.ts"],
        testTimeout: 150_000,
        expect: { poll: { timeout: 15_000 } },
      }),
    ],
  },
});
