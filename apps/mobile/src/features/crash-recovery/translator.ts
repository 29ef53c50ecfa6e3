import { createTranslator } from "@/shared/i18n/create-translator";

import catalog from "./en.json";

export const t = createTranslator("crash-recovery", catalog);
