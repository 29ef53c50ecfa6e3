import type { AuthBrowser } from "@/shared/services/auth-browser";

export const browserAuthBrowser: AuthBrowser = {};
