import type { SeedContext } from "./seed-context";
import { TEST_HANDLES, type TestHandle } from "./test-logins";

/** Sam follows neither Omar nor Yuki, so that there is someone left to follow. */
const FOLLOWEES_BY_HANDLE: Record<TestHandle, TestHandle[]> = {
  sam: ["maya", "priya", "theo", "jonas", "lena"],
  maya: ["sam", "priya", "theo", "lena", "yuki"],
  priya: ["sam", "maya", "theo", "jonas", "omar"],
  theo: ["sam", "maya", "priya", "jonas"],
  jonas: ["sam", "theo", "lena"],
  lena: ["sam", "maya", "priya", "yuki"],
  omar: ["sam", "priya", "theo"],
  yuki: ["maya", "lena", "omar"],
};

export async function seedFollows({ members }: SeedContext): Promise<void> {
  for (const handle of TEST_HANDLES) {
    for (const followeeHandle of FOLLOWEES_BY_HANDLE[handle]) {
      await members[handle].sendRequest("put", `/users/${members[followeeHandle].id}/follow`);
    }
  }
}
