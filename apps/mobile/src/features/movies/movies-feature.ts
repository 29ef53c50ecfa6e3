import type { Feature } from "@/shared/runtime/feature";

export const moviesFeature: Feature = { name: "movies" };
