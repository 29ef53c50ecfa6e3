import { expect } from "@playwright/test";

/** Screens under the top one stay in the document, so these helpers select only what is visible. */
export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function selectTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

export function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Runs in the browser. The list makes a row translucent once its drag has started. */
function isInDraggedRow(handle) {
  for (let element = handle; element; element = element.parentElement) {
    if (getComputedStyle(element).opacity !== "1") return true;
  }
  return false;
}

/** Drags the reorder handle of the row `label` onto that of the row `targetLabel`. */
export async function dragRow(page, label, targetLabel) {
  const handle = getButton(page, `Reorder ${label}`);
  await handle.hover();
  const target = await getButton(page, `Reorder ${targetLabel}`).boundingBox();
  await page.mouse.down();
  await expect.poll(() => handle.evaluate(isInDraggedRow)).toBe(true);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();
}
