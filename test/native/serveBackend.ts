import { startBackend } from "../../dev/server/backend";
import { memoryStores } from "../../dev/server/memoryStores";
import { seed } from "../../dev/server/seed";

// A process of its own, since React Native's Jest presets can't load the server.
const stores = memoryStores();
const { url } = await startBackend({ stores });
await seed(stores, url);
process.send(url);
process.on("disconnect", () => process.exit());
