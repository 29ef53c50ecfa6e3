import type { Feature } from "@/shared/runtime/feature";

export const listsFeature: Feature = { name: "lists" };
