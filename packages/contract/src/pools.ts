export type PoolEvent = { type: "scores" };
