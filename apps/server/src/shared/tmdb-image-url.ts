const SIZES_BY_KIND = { poster: "w342", profile: "w185" };

export function buildTmdbImageUrl(
  kind: keyof typeof SIZES_BY_KIND,
  path: string | null,
): string | null {
  return path && `https://image.tmdb.org/t/p/${SIZES_BY_KIND[kind]}${path}`;
}
