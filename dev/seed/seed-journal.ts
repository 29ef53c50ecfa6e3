import { formatISO, subDays, subHours } from "date-fns";

import sampleFilms from "./sample-films.json" with { type: "json" };
import type { SeedContext } from "./seed-context";
import { TEST_HANDLES, type TestHandle } from "./test-logins";

type Viewing = {
  title: string;
  daysAgo: number;
  rating?: number;
  location?: string;
  rewatch?: boolean;
};

const SAM_CHOSEN_VIEWINGS: Viewing[] = [
  { title: "Past Lives", daysAgo: 1, rating: 4.5, location: "Rio Cinema" },
  { title: "Heat", daysAgo: 3, rating: 5, location: "Home", rewatch: true },
  { title: "Flow", daysAgo: 5, rating: 4, location: "Maya's place" },
  { title: "Conclave", daysAgo: 6, rating: 3.5, location: "Home" },
  { title: "Yi Yi", daysAgo: 12, rating: 5, location: "The Garden Cinema" },
  { title: "Paris, Texas", daysAgo: 41, rating: 5, location: "Rio Cinema" },
  { title: "The Thing", daysAgo: 69, rating: 5, location: "Theo's place" },
  { title: "Heat", daysAgo: 300, rating: 4.5, location: "The Garden Cinema" },
];

/** Every other member has logged these, so that their pages show friends' ratings. */
const SHARED_TITLES = ["Past Lives", "Conclave", "Anora", "Heat"];
const RATINGS = [4, 3.5, 4.5, 3, 4, 5, 3.5, 2.5, 4, undefined, 3.5, 2, 3];
const LOCATIONS = [
  "Home",
  "Rio Cinema",
  "Home",
  undefined,
  "The Garden Cinema",
  "Home",
  "Maya's place",
];

const SAM_OTHER_VIEWING_COUNT = 92;
const RECENT_VIEWING_COUNT = 8;

const otherTitles = sampleFilms
  .map(([title]) => String(title))
  .filter((title) => !SAM_CHOSEN_VIEWINGS.some((viewing) => viewing.title === title))
  .filter((title) => !SHARED_TITLES.includes(title));

/** The sine term makes some months busier than others. */
function listSamViewings(): Viewing[] {
  const titles = otherTitles.filter((_, index) => index % 2 === 0).slice(-SAM_OTHER_VIEWING_COUNT);
  const otherViewings = titles.map((title, index) => ({
    title,
    daysAgo: Math.round(9 + index * 3.85 + 11 * Math.sin(index / 5)),
    rating: RATINGS[index % RATINGS.length],
    location: LOCATIONS[index % LOCATIONS.length],
  }));
  return [...SAM_CHOSEN_VIEWINGS, ...otherViewings];
}

function listRecentViewings(memberIndex: number): Viewing[] {
  const ownTitles = otherTitles.filter((_, index) => index % 29 === memberIndex);
  const titles = ownTitles.slice(0, RECENT_VIEWING_COUNT).toSpliced(1, 0, ...SHARED_TITLES);
  return titles.map((title, index) => ({
    title,
    daysAgo: index * 6 + (memberIndex % 5),
    rating: RATINGS[(index + memberIndex * 2) % RATINGS.length],
    location: LOCATIONS[index % 4],
  }));
}

async function logViewings(
  { members, getMovieId }: SeedContext,
  handle: TestHandle,
  memberIndex: number,
): Promise<void> {
  const viewings = handle === "sam" ? listSamViewings() : listRecentViewings(memberIndex);
  for (const { title, daysAgo, location, ...fields } of viewings) {
    const watchedAt = subHours(subDays(new Date(), daysAgo), memberIndex);
    await members[handle].sendRequest("post", "/journal", {
      ...fields,
      movieId: getMovieId(title),
      watchedOn: formatISO(watchedAt, { representation: "date" }),
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      editedAt: watchedAt.toISOString(),
      location: location && { label: location },
    });
  }
}

export async function seedJournal(seed: SeedContext): Promise<void> {
  await Promise.all(TEST_HANDLES.map((handle, index) => logViewings(seed, handle, index)));
  await seed.context.database.query(
    `update feed_items set created_at = entries.created_at
     from journal_entries entries where verb = 'logged' and object_id = entries.id`,
  );
}
