import type { AuthBrowser } from "@/shared/services/auth-browser";

export const authBrowser: AuthBrowser = {};
