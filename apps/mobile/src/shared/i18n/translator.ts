import { createTranslator } from "./create-translator";
import catalog from "./en.json";

export const t = createTranslator("shared", catalog);
