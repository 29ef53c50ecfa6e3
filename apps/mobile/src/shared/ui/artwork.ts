import { artworkGradients } from "@draftinee/design-tokens";

type Artwork = {
  gradient: readonly [string, string];
  circleLeftPercent: number;
  circleTopPercent: number;
};

function hashText(text: string): number {
  let hash = 0;
  for (const character of text) hash = (hash * 31 + character.charCodeAt(0)) >>> 0;
  return hash;
}

/** Chooses a gradient and a circle position from `id`, the same on every phone. */
export function getArtwork(id: string): Artwork {
  const hash = hashText(id);
  return {
    gradient: artworkGradients[hash % artworkGradients.length] ?? artworkGradients[0],
    circleLeftPercent: ((hash >>> 8) % 80) - 28,
    circleTopPercent: ((hash >>> 16) % 30) - 12,
  };
}

/** Returns the first letter or digit of `text` after any leading article, in capitals. */
export function getInitial(text: string): string {
  const initial = text.replace(/^(the|an?) /i, "").match(/[\p{L}\p{N}]/u)?.[0];
  return initial?.toUpperCase() ?? "";
}
