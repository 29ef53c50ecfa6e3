import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

const ANIMATION_DURATION_MS = 500;

// The last variant is the default one, so that the test continues in it.
const VARIANTS = [
  { colorScheme: "light", viewport: { width: 320, height: 640 } },
  { colorScheme: "dark", viewport: { width: 390, height: 844 } },
];

/** Rules about web pages and keyboards, which have no counterpart in a phone app. */
const WEB_ONLY_RULES = ["document-title", "meta-viewport", "scrollable-region-focusable"];

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(["wcag2a", "wcag2aa"])
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
  );
}

/** Saves `screenshots/<name>.<theme>-<width>.png` for each variant, and checks it with axe. */
export async function captureScreen(page, name) {
  for (const { colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${name}.${colorScheme}-${viewport.width}.png` });
    expect.soft(await listViolations(page), `${name} in ${colorScheme}`).toEqual([]);
  }
}
