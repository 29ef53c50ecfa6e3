import type { Feature } from "@/shared/runtime/feature";

import { useOwnProfile } from "./use-own-profile";

/** Saves the profile for offline use, even if the user never opens the Profile tab. */
function OwnProfileSync(): null {
  useOwnProfile();
  return null;
}

export const profilesFeature: Feature = { name: "profiles", SessionEffect: OwnProfileSync };
