import type { Location } from "@draftinee/contract/journal";
import { normalizeSearchText } from "@draftinee/domain/search-text";

import type { Position } from "@/shared/services/services";

const MAX_SUGGESTION_COUNT = 4;
const NEARBY_METERS = 150;
const METERS_PER_DEGREE = 111_320;

/** Returns the first few locations with distinct labels that contain `text`. */
export function listSuggestions(locations: Location[], text: string): Location[] {
  const searchText = normalizeSearchText(text);
  const labels = locations.map((location) => location.label);
  return locations
    .filter(({ label }, index) => labels.indexOf(label) === index)
    .filter(({ label }) => normalizeSearchText(label).includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function findNearbyLocation(
  locations: Location[],
  position: Position,
): Location | undefined {
  const longitudeScale = Math.cos((position.lat * Math.PI) / 180);
  return locations.find(({ lat, lng }) => {
    if (typeof lat !== "number" || typeof lng !== "number") return false;
    const degrees = Math.hypot(lat - position.lat, (lng - position.lng) * longitudeScale);
    return degrees * METERS_PER_DEGREE <= NEARBY_METERS;
  });
}
