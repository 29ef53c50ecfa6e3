import type { SeedContext } from "./seed-context";

export async function seedPools(_seed: SeedContext): Promise<void> {}
