import type { AuthBrowser } from "@/shared/services/auth-browser";

export function createFakeAuthBrowser(): AuthBrowser {
  return {};
}
