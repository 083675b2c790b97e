import { once } from "node:events";
import { openDatabase } from "@bedroll/server/db/open";
import { FACTORY_PIN } from "../test/fakes/Firmware";
import { spawnExpo } from "./expo";
import { startBackend } from "./server/backend";
import { memoryStores } from "./server/memoryStores";
import { seed, TEST_LOGIN } from "./server/seed";

const API_PORT = 4000;
const PREVIEW_PORT = "8081";

async function run(): Promise<number> {
  const { DATABASE_URL } = process.env;
  const stores = DATABASE_URL ? (await openDatabase(DATABASE_URL)).stores : memoryStores();
  const { url } = await startBackend({ stores }, API_PORT);
  await seed(stores, url);

  console.log(`
  Bedroll      http://localhost:${PREVIEW_PORT}  (the first load takes a minute)
  API          ${url}
  Data         ${DATABASE_URL ? "PostgreSQL, at DATABASE_URL" : "in memory, gone when this stops (set DATABASE_URL to keep it)"}
  Test login   ${TEST_LOGIN.email} / ${TEST_LOGIN.password}
  Cover PIN    ${FACTORY_PIN}

  Ctrl-C stops everything.
`);

  const expo = spawnExpo(["start", "--web", "--localhost", "--port", PREVIEW_PORT], {
    cwd: import.meta.dirname,
    stdio: ["ignore", "inherit", "inherit"],
  });
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => expo.kill());
  const [code] = await once(expo, "exit");
  return code ?? 0;
}

run().then(process.exit, (error: Error) => {
  console.error(`The preview can't start: ${error.message}`);
  process.exit(1);
});
