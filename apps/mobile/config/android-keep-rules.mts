// A config plugin for the R8 rules that react-native-android-widget lacks. Its WorkManager 2.8.1
// calls these constructors by reflection, and a release build would remove them.
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import type { ExpoConfig } from "expo/config";
import { withDangerousMod } from "expo/config-plugins";

const KEEP_RULES = `
# WorkManager opens its database at launch, and crashes the app if it cannot.
-keep class * extends androidx.room.RoomDatabase { <init>(); }
# WorkManager creates an InputMerger before it runs the widgets' headless task.
-keep class * extends androidx.work.InputMerger { <init>(); }
`;

export function withAndroidKeepRules(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    "android",
    async (mod) => {
      const rulesPath = path.join(mod.modRequest.platformProjectRoot, "app/proguard-rules.pro");
      const rules = await readFile(rulesPath, "utf8");
      if (!rules.includes(KEEP_RULES)) await writeFile(rulesPath, rules + KEEP_RULES);
      return mod;
    },
  ]);
}
