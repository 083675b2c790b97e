import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import chunk from "lodash/chunk.js";
import { launchChromium } from "../../dev/chromium";
import { startBackend } from "../../dev/server/backend";
import { memoryStores } from "../../dev/server/memoryStores";
import { seed } from "../../dev/server/seed";
import { Phone } from "./Phone";
import { servePreview } from "./preview";
import { TOURS } from "./tour";

/** Each section's pictures, as "stop" or "stop.light", with their captions. */
const SECTIONS = {
  Control: {
    control: "Paused, with both bars on",
    "control-obstacle": "An obstacle",
    "control-out-of-range": "Link lost mid-travel",
    "moving-bar": "Pause on another screen",
  },
  "Adding a cover": {
    "sign-in": "Sign in",
    "add-scan": "Covers nearby",
    "add-name": "Naming the truck",
    garage: "Garage",
  },
  "Cover settings": {
    "light-settings": "Lights",
    security: "Security",
    maintenance: "Maintenance",
    alert: "A maintenance alert",
  },
  "The other tabs": {
    news: "News",
    article: "An article",
    "news-offline": "News without signal",
    extras: "Extras",
    dealers: "Dealers",
    contact: "Contact",
    account: "Account",
    locked: "App lock",
  },
  "Light palette": {
    "control.light": "Control",
    "garage.light": "Garage",
    "news.light": "News",
    "confirm.light": "Confirming",
  },
};
const FOLDER = "docs/screens";
const WANTED = Object.values(SECTIONS).flatMap(Object.keys);

function tableOf(pictures) {
  const row = (cell) => `| ${pictures.map(cell).join(" | ")} |`;
  return [
    row(([, caption]) => caption),
    row(() => ":-:"),
    row(([name, caption]) => `<img src="screens/${name}.png" alt="${caption}" width="200">`),
  ].join("\n");
}

const stores = memoryStores();
const parts = await Promise.all([servePreview(), startBackend({ stores }), launchChromium()]);
const [preview, backend, browser] = parts;
await seed(stores, backend.url);
rmSync(FOLDER, { recursive: true, force: true });
mkdirSync(FOLDER, { recursive: true });

for (const [index, tour] of Object.values(TOURS).entries()) {
  const size = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 };
  const phone = await Phone.open(browser, `${preview.url}/?api=${backend.url}`, size);
  phone.email = `owner${index}@example.com`;
  await tour(phone, async (stop) => {
    for (const name of [`${stop}.light`, stop].filter((name) => WANTED.includes(name))) {
      await phone.page.emulateMedia({ colorScheme: name === stop ? "dark" : "light" });
      // Long enough for a sheet or banner to come to rest.
      await phone.page.waitForTimeout(700);
      await phone.app.screenshot({ path: `${FOLDER}/${name}.png` });
    }
  });
  await phone.close();
}
await Promise.all(parts.map((part) => part.close()));

const blocks = Object.entries(SECTIONS).flatMap(([heading, pictures]) => [
  `## ${heading}`,
  ...chunk(Object.entries(pictures), 4).map(tableOf),
]);
const lead =
  "The real screens in Chromium at 390 × 844, with a simulated cover and sample content. `npm run gallery` writes this page and its pictures.";
writeFileSync("docs/gallery.md", `${["# Gallery", lead, ...blocks].join("\n\n")}\n`);
