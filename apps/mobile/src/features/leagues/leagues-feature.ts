import type { Feature } from "@/shared/runtime/feature";

import { useDraftReminders } from "./use-draft-reminders";

function LeaguesSync(): null {
  useDraftReminders();
  return null;
}

export const leaguesFeature: Feature = { name: "leagues", SessionEffect: LeaguesSync };
