import { join } from "node:path";
import { DARK, LOGO_PATH } from "@bedroll/app/helper/tokens";
import { launchChromium } from "./chromium";

const ASSETS = join(import.meta.dirname, "../bedroll-app/assets");

/** `fill` is the share of the width that the logo takes; Android masks the outer third of an adaptive icon. */
const ICONS = [
  { file: "icon.png", size: 1024, fill: 0.7, color: DARK.amber, ground: DARK.page },
  { file: "adaptive-icon.png", size: 1024, fill: 0.48, color: DARK.amber },
  { file: "splash.png", size: 1024, fill: 0.58, color: DARK.amber },
  { file: "notification-icon.png", size: 96, fill: 0.92, color: "#FFFFFF" },
];

const browser = await launchChromium();
for (const { file, size, fill, color, ground } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const box = 100 / fill;
  await page.setContent(`<body style="margin:0;background:${ground ?? "none"}">
    <svg style="display:block" viewBox="${50 - box / 2} ${50 - box / 2} ${box} ${box}">
      <path d="${LOGO_PATH}" fill="none" stroke="${color}" stroke-width="8" stroke-linecap="round"/>
    </svg>`);
  await page.screenshot({ path: join(ASSETS, file), omitBackground: !ground });
}
await browser.close();
