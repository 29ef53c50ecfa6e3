import type { SeedContext } from "./seed-context";

export async function seedProfiles(_seed: SeedContext): Promise<void> {}
