import type { SeedContext } from "./seed-context";

export async function seedJournal(_seed: SeedContext): Promise<void> {}
