export const MAX_PREVIEW_LENGTH = 200;
export const DRAFT_REMINDER_LEAD_MINUTES = 15;

/** Returns `text` on one line, cut to `MAX_PREVIEW_LENGTH` code points. */
export function createPreview(text: string): string {
  const codePoints = Array.from(text.replace(/\s+/g, " "));
  if (codePoints.length <= MAX_PREVIEW_LENGTH) return codePoints.join("");
  return `${codePoints.slice(0, MAX_PREVIEW_LENGTH - 1).join("")}…`;
}
