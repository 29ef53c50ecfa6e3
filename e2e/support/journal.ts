const STAR_WIDTH = 46;

function getRatingInput(page) {
  return page.getByRole("slider", { name: "Rating" });
}

function getStarPosition(rating) {
  return { x: (rating - 0.25) * STAR_WIDTH, y: STAR_WIDTH / 2 };
}

/** A row's accessible name also holds its details, so `text` matches any part of it. */
export function getRow(page, text) {
  return page.getByRole("button", { name: text });
}

export function tapRating(page, rating) {
  return getRatingInput(page).click({ position: getStarPosition(rating) });
}

export function dragRating(page, fromRating, toRating) {
  return getRatingInput(page).dragTo(getRatingInput(page), {
    sourcePosition: getStarPosition(fromRating),
    targetPosition: getStarPosition(toRating),
    steps: 10,
  });
}

/** Waits until the stored row of the slice `sliceName` contains `text`. */
export function waitForStoredText(page, sliceName, text) {
  return page.waitForFunction(
    ([key, expectedText]) => localStorage.getItem(key)?.includes(expectedText),
    [`persist:${sliceName}`, text],
  );
}
