import type { SeedContext } from "./seed-context";
import { TEST_HANDLES, type TestHandle } from "./test-logins";

const PROFILES_BY_HANDLE: Record<TestHandle, { logline: string; bio: string; titles: string[] }> = {
  sam: {
    logline: "One projectionist. Too many Tuesdays.",
    bio: "Third row, aisle seat, stays for the credits.",
    titles: ["Heat", "Yi Yi", "Paris, Texas", "The Thing"],
  },
  maya: {
    logline: "She came for the draft. She stayed to win it.",
    bio: "Keeps a spreadsheet of festival buzz and will not be sharing it.",
    titles: ["Arrival", "Portrait of a Lady on Fire", "The Seventh Seal", "Fargo"],
  },
  priya: {
    logline: "A quiet woman cries in every cinema in town.",
    bio: "Editor by day. Partial to long takes and people who almost say it.",
    titles: ["Past Lives", "In the Mood for Love", "Pather Panchali", "Before Sunrise"],
  },
  theo: {
    logline: "This time, it's the director's cut.",
    bio: "Will trade you anything for a film with a car chase.",
    titles: ["Mad Max: Fury Road", "GoodFellas", "Cinema Paradiso", "Jaws"],
  },
  jonas: {
    logline: "Three hours. No intermission. No regrets.",
    bio: "Slow cinema, fast bicycle.",
    titles: ["Stalker", "Metropolis", "The Lives of Others", "2001: A Space Odyssey"],
  },
  lena: {
    logline: "The call is coming from inside the watchlist.",
    bio: "Horror all year, Paddington when it gets too much.",
    titles: ["Alien", "Get Out", "Scream", "Paddington 2"],
  },
  omar: {
    logline: "He only meant to watch the first ten minutes.",
    bio: "Runs a Sunday film club above a bakery.",
    titles: ["A Separation", "La Haine", "Lawrence of Arabia", "Do the Right Thing"],
  },
  yuki: {
    logline: "Twenty-four drawings a second.",
    bio: "Animator. Pauses films to look at the backgrounds.",
    titles: ["Spirited Away", "Akira", "Flow", "Tokyo Story"],
  },
};

export async function seedProfiles({ members, getMovieId }: SeedContext): Promise<void> {
  for (const handle of TEST_HANDLES) {
    const { titles, ...text } = PROFILES_BY_HANDLE[handle];
    await members[handle].sendRequest("patch", "/me", { ...text, top4: titles.map(getMovieId) });
  }
}
