import type { AuthBrowser, ProofKey } from "@/shared/services/auth-browser";

const CLOSE_POLL_INTERVAL_MS = 500;

async function createProofKey(): Promise<ProofKey> {
  const codeVerifier = crypto.randomUUID();
  const digest = await crypto.subtle.digest("SHA-256", new TextEncoder().encode(codeVerifier));
  const base64 = btoa(String.fromCharCode(...new Uint8Array(digest)));
  const codeChallenge = base64.replaceAll("+", "-").replaceAll("/", "_").replaceAll("=", "");
  return { codeVerifier, codeChallenge };
}

/** The dev server's return page posts its own URL to the window that opened it. */
function openAuthSession(authorizationUrl: string): Promise<string | null> {
  const popup = open(authorizationUrl, "sign-in", "width=420,height=560");
  return new Promise((resolve) => {
    const timer = setInterval(() => {
      if (!popup || popup.closed) closeSession(null);
    }, CLOSE_POLL_INTERVAL_MS);
    addEventListener("message", receiveMessage);

    function receiveMessage(event: MessageEvent<string>): void {
      if (event.source === popup) closeSession(event.data);
    }

    function closeSession(returnUrl: string | null): void {
      clearInterval(timer);
      removeEventListener("message", receiveMessage);
      popup?.close();
      resolve(returnUrl);
    }
  });
}

export const browserAuthBrowser: AuthBrowser = { createProofKey, openAuthSession };
