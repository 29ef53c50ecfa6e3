import type { SeedContext } from "./seed-context";

export async function seedSeasons(_seed: SeedContext): Promise<void> {}
