import { randomUUID } from "node:crypto";

import type { CurrentUser, UserSummary } from "@draftinee/contract/users";

export function buildUser(displayName: string): UserSummary {
  return { id: randomUUID(), handle: displayName.toLowerCase(), displayName, photoUrl: null };
}

export const currentUser: CurrentUser = {
  ...buildUser("Sam"),
  email: "sam@example.test",
  bio: "",
  logline: "",
  bannerUrl: null,
  top4: [],
  createdAt: "2026-01-01T00:00:00.000Z",
};
