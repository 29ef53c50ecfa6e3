import { randomInt } from "node:crypto";

import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from "@draftinee/domain/invite-codes";

import type { RateLimit } from "./http/rate-limit";

/** Keeps one user from enumerating invite codes. */
export const JOIN_RATE_LIMIT: RateLimit = { name: "join", maxCount: 30, windowSec: 600 };

export function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join("");
}
