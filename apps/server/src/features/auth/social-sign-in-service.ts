import type {
  ProviderName,
  SocialSignInCompletion,
  SocialSignInResult,
  SocialSignInStart,
} from "@draftinee/contract/auth";
import type { CurrentUser } from "@draftinee/contract/users";

import { getCurrentUser, upsertUserByEmail } from "#features/users/users-queries";
import type { ServerContext } from "#shared/context";
import type { Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { BadRequestError, NotFoundError } from "#shared/http/errors";
import type { IdentityProvider } from "#shared/ports/identity-provider";

import { sendSignInCode } from "./email-sign-in-service";
import { findIdentityUserId, type Identity } from "./identity-queries";
import { linkIdentity } from "./identity-service";
import { consumeOneTimeToken, insertOneTimeToken } from "./one-time-token-queries";
import { createSession } from "./session-service";
import { encryptToken, generateToken, hashToken } from "./tokens";

/** Google's and Apple's `error` values for a user who backs out. */
const CANCELLATION_ERRORS = new Set(["access_denied", "user_cancelled_authorize"]);

/** The query string of the redirect to the app. It never holds a session token. */
type ReturnParameters = { code: string } | { error: "cancelled" | "failed" };

function getProvider(
  { socialSignIn }: ServerContext,
  providerName: ProviderName,
): IdentityProvider {
  const provider = socialSignIn?.providers[providerName];
  if (!provider) throw new NotFoundError("That way to sign in isn't available");
  return provider;
}

function buildRedirectUri({ config }: ServerContext, providerName: ProviderName): string {
  return `${config.PUBLIC_URL}/auth/${providerName}/callback`;
}

export async function startSocialSignIn(
  context: ServerContext,
  start: SocialSignInStart,
): Promise<{ authorizationUrl: string }> {
  const provider = getProvider(context, start.provider);
  const nonce = generateToken();
  const state = await insertOneTimeToken(context.database, "state", { ...start, nonce });
  const redirectUri = buildRedirectUri(context, start.provider);
  return { authorizationUrl: provider.buildAuthorizationUrl({ state, nonce, redirectUri }) };
}

/** Verifies the provider's callback, and returns a code that the app can exchange once. */
async function issueAppCode(
  context: ServerContext,
  provider: ProviderName,
  callback: URLSearchParams,
): Promise<string> {
  const { config, database } = context;
  const request = await consumeOneTimeToken(database, "state", callback.get("state") ?? "");
  if (request?.provider !== provider) throw new Error("state is unknown, used or expired");
  const code = callback.get("code");
  if (!code) throw new Error(`callback has no code, and error is ${callback.get("error")}`);

  const { refreshToken, ...claims } = await getProvider(context, provider).exchangeCode({
    code,
    nonce: request.nonce,
    redirectUri: buildRedirectUri(context, provider),
    userField: callback.get("user") ?? undefined,
  });
  const encryptedRefreshToken =
    refreshToken && (await encryptToken(config.AUTH_SECRET, refreshToken));
  return insertOneTimeToken(database, "code", {
    identity: { ...claims, provider, encryptedRefreshToken },
    codeChallenge: request.codeChallenge,
  });
}

/** Never rejects, so that the browser always returns to the app. */
export async function handleProviderCallback(
  context: ServerContext,
  provider: ProviderName,
  callback: URLSearchParams,
): Promise<ReturnParameters> {
  if (CANCELLATION_ERRORS.has(callback.get("error") ?? "")) return { error: "cancelled" };
  try {
    return { code: await issueAppCode(context, provider, callback) };
  } catch (error) {
    // Only the message: jose's errors also carry the ID token's claims.
    context.logger.warn({ provider, reason: String(error) }, "social sign-in failed");
    return { error: "failed" };
  }
}

/** An unverified address neither finds nor creates a user. */
async function resolveUser(
  transaction: Transaction,
  identity: Identity,
): Promise<CurrentUser | undefined> {
  const userId = await findIdentityUserId(transaction, identity);
  if (userId) return getCurrentUser(transaction, userId);
  const { email, isEmailVerified } = identity;
  return email && isEmailVerified ? upsertUserByEmail(transaction, email) : undefined;
}

async function requestEmailVerification(
  context: ServerContext,
  identity: Identity,
): Promise<SocialSignInResult> {
  const { email } = identity;
  if (!email) throw new BadRequestError("That account has no email address. Use an email code.");
  await sendSignInCode(context, email);
  const linkToken = await insertOneTimeToken(context.database, "link", { identity });
  return { status: "emailCodeSent", email, linkToken };
}

/** `code` proves that this phone finished the sign-in, and `codeVerifier` that it started it. */
export async function completeSocialSignIn(
  context: ServerContext,
  { code, codeVerifier }: SocialSignInCompletion,
): Promise<SocialSignInResult> {
  const payload = await consumeOneTimeToken(context.database, "code", code);
  if (payload?.codeChallenge !== hashToken(codeVerifier).toString("base64url")) {
    throw new BadRequestError("That sign-in has expired. Try again.");
  }

  const { identity } = payload;
  const session = await runTransaction(context.database, async (transaction) => {
    const user = await resolveUser(transaction, identity);
    if (!user) return undefined;
    const token = await createSession(transaction, user.id);
    return { token, user: await linkIdentity(transaction, user, identity) };
  });
  return session ? { status: "signedIn", ...session } : requestEmailVerification(context, identity);
}
