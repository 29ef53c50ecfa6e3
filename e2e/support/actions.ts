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

/** Drags the reorder handle of the row `label` onto that of the row `targetLabel`. */
export async function dragRow(page, label, targetLabel) {
  const target = await getButton(page, `Reorder ${targetLabel}`).boundingBox();
  await getButton(page, `Reorder ${label}`).hover();
  await page.mouse.down();
  // react-native-web reports a press after 50 ms.
  await page.waitForTimeout(200);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();
}
