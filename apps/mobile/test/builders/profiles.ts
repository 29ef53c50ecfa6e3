import type { Profile } from "@draftinee/contract/profiles";

import { currentUser } from "./users";

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...currentUser,
    topMovies: [],
    recentViewings: [],
    followerCount: 128,
    followingCount: 94,
    isFollowing: false,
    isFollower: false,
    stats: { filmCount: 412, hours: 803, averageRating: 3.7 },
    badges: [],
    achievements: [],
    ...overrides,
  };
}
