import type { Feature } from "@/shared/runtime/feature";

import { LockReminders } from "./lock-reminders";

export const poolsFeature: Feature = { name: "pools", SessionEffect: LockReminders };
