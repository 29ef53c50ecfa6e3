import type { SeedContext } from "./seed-context";

export async function seedLists(_seed: SeedContext): Promise<void> {}
