import AxeBuilder from "@axe-core/playwright";

import { createDemoFamily } from "../../dev/demo/index.js";
import { SIZES } from "../../test/browser/device.js";
import { expect, test } from "../../test/browser/fixtures.js";
import { loadTours, resize, visit } from "../../test/browser/tour.js";

let sharedDemo;

for (const { feature, stops } of await loadTours()) {
  for (const stop of stops) {
    test(`${feature}-${stop.name} is accessible and fits`, async ({ server, openDevice }) => {
      sharedDemo ??= await createDemoFamily(server);
      const setting = { server, demo: sharedDemo, openDevice };
      const page = await visit(stop, setting, { reducedMotion: "reduce" });

      await expect.poll(() => seriousFaults(axe(page))).toEqual([]);
      await page.emulateMedia({ colorScheme: "dark" });
      for (const size of Object.values(SIZES)) {
        await resize(page, size);
        await expect.poll(() => page.evaluate(findOverflow), `at ${size.width} wide`).toEqual([]);
      }
      await expect.poll(() => seriousFaults(axe(page).withRules("color-contrast"))).toEqual([]);
    });
  }
}

function axe(page) {
  return new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
}

async function seriousFaults(builder) {
  const { violations } = await builder.analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

// Text or a control that sticks out of the window, unless it is in a strip that scrolls sideways.
function findOverflow() {
  const scrollsSideways = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  return [...document.querySelectorAll("[dir=auto], button, input, [role=checkbox], [role=radio]")]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return width > 1 && (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}
