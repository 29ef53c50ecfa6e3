import type { SeedContext } from "./seed-context";

export async function seedMessages(_seed: SeedContext): Promise<void> {}
