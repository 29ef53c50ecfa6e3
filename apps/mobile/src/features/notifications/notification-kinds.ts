import type { NotificationKind } from "@draftinee/contract/notifications";

import type { IconName } from "@/shared/ui/icon-symbols";

export const SETTINGS_SECTIONS = ["games", "social"] as const;

type KindDetails = {
  icon: IconName;
  section: (typeof SETTINGS_SECTIONS)[number];
  /** Shows as a banner in the open app, since it cannot wait for a visit to the inbox. */
  isUrgent?: boolean;
};

export const DETAILS_BY_KIND: Record<NotificationKind, KindDetails> = {
  invite: { icon: "group", section: "games" },
  draft: { icon: "play", section: "games", isUrgent: true },
  turn: { icon: "clock", section: "games", isUrgent: true },
  trade: { icon: "swap", section: "games" },
  delayed_movie: { icon: "calendar", section: "games" },
  season: { icon: "trophy", section: "games" },
  pool: { icon: "film", section: "games" },
  badge: { icon: "medal", section: "games" },
  follow: { icon: "personAdd", section: "social" },
  like: { icon: "star", section: "social" },
  reply: { icon: "chat", section: "social" },
  message: { icon: "chat", section: "social" },
};
