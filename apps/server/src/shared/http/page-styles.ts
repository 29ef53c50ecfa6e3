import {
  artworkGradients,
  gutter,
  minTouchSize,
  radius,
  space,
  themeColors,
  type Colors,
} from "@draftinee/design-tokens";

function buildColorProperties(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(" ");
}

const POSTER_GRADIENT_RULES = artworkGradients.map(
  (gradient, index) =>
    `.rows li:nth-child(${artworkGradients.length}n + ${index + 1}) .poster {
      background: linear-gradient(160deg, ${gradient.join(", ")}); }`,
);

/** A page's body can use `h1`, `.label`, `.secondary`, `.figure`, `.button`, `.rows` and `.poster`. */
export const PAGE_STYLES = `
  :root { color-scheme: dark; ${buildColorProperties(themeColors.dark)} }
  @media (prefers-color-scheme: light) {
    :root { color-scheme: light; ${buildColorProperties(themeColors.light)} }
  }
  body { background: var(--background); color: var(--textPrimary); margin: 0 auto;
    font: 15px/1.4 "DM Sans", system-ui, sans-serif; max-width: 560px; padding: ${gutter}px;
    overflow-wrap: anywhere; }
  header { align-items: center; display: flex; flex-wrap: wrap; gap: ${space[2]}px;
    justify-content: space-between; margin-bottom: ${space[8]}px; }
  h1, .brand, .label, .poster { font-weight: 700; font-stretch: condensed;
    font-family: "Barlow Condensed", "Avenir Next Condensed", sans-serif-condensed, sans-serif; }
  h1 { font-size: 34px; line-height: 1.15; margin: 0; }
  p { margin: ${space[2]}px 0; }
  a { color: var(--accent); }
  .brand { font-size: 24px; }
  .label { color: var(--accent); font-size: 14px; letter-spacing: 1.2px; text-transform: uppercase; }
  .secondary { color: var(--textSecondary); }
  .multiline { white-space: pre-line; }
  .figure { flex: none; font: 600 16px "IBM Plex Mono", ui-monospace, monospace; min-width: 2ch; }
  .button { align-items: center; background: var(--action); border-radius: ${radius.pill}px;
    color: var(--onAction); display: inline-flex; font-weight: 600; min-height: ${minTouchSize}px;
    padding: 0 ${space[5]}px; text-decoration: none; }
  .rows { list-style: none; margin: ${space[4]}px 0; padding: 0; }
  .rows li { align-items: center; border-bottom: 1px solid var(--divider); display: flex;
    gap: ${space[3]}px; padding: 10px 0; }
  .poster { align-items: end; border-radius: ${radius.poster}px; display: flex; flex: none;
    color: ${themeColors.dark.textPrimary}; font-size: 20px; height: 66px; overflow: hidden;
    position: relative; text-indent: ${space[1]}px; width: 44px; }
  .poster img { height: 100%; inset: 0; object-fit: cover; position: absolute; width: 100%; }
  ${POSTER_GRADIENT_RULES.join("\n")}
`;
