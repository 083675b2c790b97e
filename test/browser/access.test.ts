import axe from "axe-core";
import { expect } from "vitest";
import { test } from "./fixtures";
import { TOURS } from "./tour";

/** Runs in the page. */
async function findFaults() {
  const phone = document.querySelector(".phone");
  const { violations } = await window.axe.run(phone, { resultTypes: ["violations"] });
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  const controls = [
    ...phone.querySelectorAll("[role=button], [role=switch], [role=tab], [role=radio], input"),
  ];
  const small = controls.filter(
    ({ offsetWidth, offsetHeight }) => offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 48,
  );
  return [
    ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`),
    ...small.map(({ outerHTML }) => `under 48 pt: ${outerHTML}`),
  ];
}

test.for(Object.keys(TOURS))(
  "axe finds nothing serious on the %s tour, in either palette",
  async (tour, { openPhone }) => {
    const phone = await openPhone({ viewport: { width: 320, height: 568 }, reducedMotion: "reduce" });
    const faults = [];
    await TOURS[tour](phone, async (screen) => {
      if (!(await phone.page.evaluate("Boolean(window.axe)"))) await phone.page.evaluate(axe.source);
      for (const colorScheme of ["light", "dark"]) {
        await phone.page.emulateMedia({ colorScheme });
        await phone.page.evaluate(
          "new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)))",
        );
        let found = await phone.page.evaluate(findFaults);
        // Text that is fading in or out is faint for a moment, so a fault must last to count.
        for (let again = 0; again < 2 && found.length > 0; again++) {
          await phone.page.waitForTimeout(500);
          found = await phone.page.evaluate(findFaults);
        }
        faults.push(...found.map((fault) => `${screen}, ${colorScheme}: ${fault}`));
      }
    });
    expect(faults).toEqual([]);
  },
);
