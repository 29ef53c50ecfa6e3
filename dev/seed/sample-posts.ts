import type { ReviewContent } from "@draftinee/contract/reviews";

import type { TestHandle } from "./test-logins";

export type SamplePost = {
  author: TestHandle;
  title: string;
  hoursAgo: number;
  body: string;
  likedBy: TestHandle[];
};
export type SampleReview = SamplePost &
  Partial<ReviewContent> & { rating: number; replies?: [TestHandle, string][] };
export type SampleThought = SamplePost & { isAboutDirector?: boolean };

export const SAMPLE_REVIEWS: SampleReview[] = [
  {
    author: "priya",
    title: "Past Lives",
    hoursAgo: 2,
    rating: 4.5,
    body: "Nobody raises their voice once and I still left the cinema in pieces.",
    likedBy: ["maya", "theo", "jonas", "lena", "omar", "yuki"],
    replies: [
      ["maya", "I have thought about the bar scene every day since."],
      ["theo", "Best husband in cinema, and he knows which story he is in."],
      ["priya", "Theo, you cried before I did."],
      ["sam", "Saw it at the Rio. The whole row stayed for the credits."],
    ],
  },
  {
    author: "theo",
    title: "Conclave",
    hoursAgo: 3,
    rating: 4,
    spoiler: true,
    body: "Two hours of men whispering in stairwells, and the quiet late arrival takes the lot. I should have drafted Benítez.",
    likedBy: ["maya", "priya", "jonas", "omar"],
    replies: [
      ["jonas", "The vape deserved its own nomination."],
      ["priya", "I called it from the moment he said grace."],
      ["theo", "You did not."],
    ],
  },
  {
    author: "lena",
    title: "The Substance",
    hoursAgo: 9,
    rating: 3.5,
    replyPolicy: "followers",
    body: "Subtle as a car alarm and about as hard to ignore. Do not order the shrimp afterwards.",
    likedBy: ["sam", "maya", "yuki"],
    replies: [["maya", "I watched the last half hour through my scarf."]],
  },
  {
    author: "jonas",
    title: "Perfect Days",
    hoursAgo: 20,
    rating: 5,
    body: "I put this on to fall asleep and was sitting upright an hour later, watching a man choose a cassette.\n\nThe trick is that the routine is shot slightly differently every morning, so you start to notice what he notices: the light on a wall, a seedling, who is on the next bench. By the fourth day a small change of plan lands like a car chase.\n\nI have since bought a plant mister.",
    likedBy: ["sam", "lena", "priya", "theo", "yuki"],
    replies: [["lena", "How long until the plant mister is in a drawer?"]],
  },
  {
    author: "maya",
    title: "Megalopolis",
    hoursAgo: 30,
    rating: 2,
    replyPolicy: "nobody",
    body: "I have never been less bored by something I liked so little. No questions at this time.",
    likedBy: ["theo", "omar"],
  },
  {
    author: "sam",
    title: "Sing Sing",
    hoursAgo: 52,
    rating: 4.5,
    body: "The rare film about the healing power of theatre that also admits the play is a bit of a mess.",
    likedBy: ["maya", "priya", "lena"],
    replies: [["priya", "Moving this to the top of my watchlist."]],
  },
  {
    author: "omar",
    title: "Past Lives",
    hoursAgo: 80,
    rating: 4,
    body: "The most romantic film ever made about a bad video call.",
    likedBy: ["priya", "yuki"],
  },
];

export const SAMPLE_THOUGHTS: SampleThought[] = [
  {
    author: "maya",
    title: "Heat",
    hoursAgo: 2,
    body: "It's a three-hour film about work-life balance.",
    likedBy: ["sam", "priya", "theo", "jonas", "omar"],
  },
  {
    author: "theo",
    title: "Dune: Part Two",
    isAboutDirector: true,
    hoursAgo: 14,
    body: "Has never met a small person he didn't want to stand next to an enormous object.",
    likedBy: ["jonas", "maya", "priya"],
  },
  {
    author: "lena",
    title: "Past Lives",
    hoursAgo: 40,
    body: "Should come with a warning not to text anyone for 24 hours.",
    likedBy: ["priya", "maya"],
  },
  {
    author: "sam",
    title: "Paddington 2",
    hoursAgo: 70,
    body: "Still the strongest case for prison reform ever filmed.",
    likedBy: ["theo", "lena"],
  },
];
