import type { Feature } from "@/shared/runtime/feature";

import { DraftReminders } from "./draft-reminders";

export const leaguesFeature: Feature = { name: "leagues", SessionEffect: DraftReminders };
