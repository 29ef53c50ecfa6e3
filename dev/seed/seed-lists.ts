import type { ListSettings, ListSummary } from "@draftinee/contract/lists";
import { subDays } from "date-fns/subDays";

import type { SeedContext } from "./seed-context";
import type { TestHandle } from "./test-logins";

type SampleList = {
  owner: TestHandle;
  settings: Partial<ListSettings>;
  ageDays: number;
  /** Titles, by the member who added them. Everyone but the owner is a collaborator. */
  additions: [TestHandle, string[]][];
};

const SAM_WATCHLIST = [
  "The Brutalist",
  "Nickel Boys",
  "All We Imagine as Light",
  "Sentimental Value",
  "Salt Road",
  "I'm Still Here",
  "Stalker",
  "Look Back",
  "Hard Truths",
  "Cléo from 5 to 7",
  "Memoir of a Snail",
  "Hamnet",
  "The Seed of the Sacred Fig",
  "Lawrence of Arabia",
  "Kneecap",
  "Pather Panchali",
];

const SAMPLE_LISTS: SampleList[] = [
  {
    owner: "sam",
    settings: { title: "Rainy Sunday rewatches" },
    ageDays: 90,
    additions: [
      ["sam", ["Paddington 2", "My Neighbor Totoro", "The Princess Bride", "Amélie", "Clueless"]],
    ],
  },
  {
    owner: "sam",
    settings: {
      title: "Subtitles for people who hate subtitles",
      description: "For my brother. Start at the top and stop complaining.",
      visibility: "link",
    },
    ageDays: 45,
    additions: [
      ["sam", ["Parasite", "RRR", "City of God", "Oldboy", "Godzilla Minus One", "La Haine"]],
    ],
  },
  {
    owner: "maya",
    settings: {
      title: "Friday night shortlist",
      description: "Whatever is on top at 7 is what we watch.",
      ranked: true,
      collaborative: true,
    },
    ageDays: 12,
    additions: [
      ["maya", ["The Thing", "Knives Out"]],
      ["sam", ["Heat", "Chinatown"]],
      ["theo", ["Mad Max: Fury Road", "Some Like It Hot"]],
    ],
  },
  {
    owner: "sam",
    settings: {
      title: "The best of 2024",
      description: "Ranked by how long I sat there after the credits.",
      ranked: true,
      visibility: "public",
    },
    ageDays: 6,
    additions: [
      [
        "sam",
        [
          "Anora",
          "Challengers",
          "Dune: Part Two",
          "Flow",
          "Sing Sing",
          "Conclave",
          "A Real Pain",
          "The Wild Robot",
          "Dìdi",
          "The Substance",
        ],
      ],
    ],
  },
  {
    owner: "priya",
    settings: {
      title: "Right person, wrong time",
      description: "Nobody gets together and everybody is very polite about it.",
      visibility: "public",
    },
    ageDays: 1,
    additions: [
      [
        "priya",
        [
          "In the Mood for Love",
          "Past Lives",
          "Portrait of a Lady on Fire",
          "Casablanca",
          "Brokeback Mountain",
          "La La Land",
          "Before Sunrise",
        ],
      ],
    ],
  },
];

async function seedList(seed: SeedContext, sample: SampleList): Promise<void> {
  const { context, members, getMovieId } = seed;
  const owner = members[sample.owner];
  const { id } = await owner.sendRequest<ListSummary>("post", "/lists", sample.settings);

  for (const [handle, titles] of sample.additions) {
    const member = members[handle];
    if (member !== owner) await owner.sendRequest("put", `/lists/${id}/collaborators/${member.id}`);
    for (const title of titles) {
      await member.sendRequest("put", `/lists/${id}/items/${getMovieId(title)}`);
    }
  }

  const values = [id, subDays(new Date(), sample.ageDays)];
  await context.database.query("update lists set created_at = $2 where id = $1", values);
  await context.database.query(
    "update feed_items set created_at = $2 where object_id = $1",
    values,
  );
}

export async function seedLists(seed: SeedContext): Promise<void> {
  for (const sample of SAMPLE_LISTS) await seedList(seed, sample);
  for (const title of SAM_WATCHLIST.toReversed()) {
    await seed.members.sam.sendRequest("put", `/watchlist/${seed.getMovieId(title)}`);
  }
}
