import type { SeedContext } from "./seed-context";

export async function seedFollows(_seed: SeedContext): Promise<void> {}
