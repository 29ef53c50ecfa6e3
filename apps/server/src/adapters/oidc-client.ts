import { emailSchema } from "@draftinee/contract/auth";
import { createRemoteJWKSet, jwtVerify } from "jose";
import { z } from "zod";

import type { AuthorizationRequest, CodeExchange } from "#shared/ports/identity-provider";

const REQUEST_TIMEOUT_MS = 10_000;

type OidcOptions = {
  clientId: string;
  getClientSecret: () => string | Promise<string>;
  issuers: string[];
  authorizationUrl: string;
  authorizationParameters: Record<string, string>;
  tokenUrl: string;
  jwksUrl: string;
};

const tokenResponseSchema = z.object({
  id_token: z.string(),
  refresh_token: z.string().optional(),
});

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: emailSchema.nullable().catch(null),
  // Apple sends a Boolean or a string.
  email_verified: z.literal([true, "true"]).transform(Boolean).catch(false),
  name: z.string().optional(),
  hd: z.string().optional(),
});

type OidcClient = {
  buildAuthorizationUrl: (request: AuthorizationRequest) => string;
  /** Rejects unless the ID token's signature, issuer, audience, expiry and nonce are valid. */
  exchangeCode: (
    exchange: CodeExchange,
  ) => Promise<{ claims: z.infer<typeof claimsSchema>; refreshToken?: string }>;
  /** Posts `fields` with the client's credentials, and returns the response's text. */
  postForm: (url: string, fields: Record<string, string>) => Promise<string>;
};

/** The OpenID Connect authorization code flow, which Google and Apple share. */
export function createOidcClient(options: OidcOptions): OidcClient {
  const { clientId } = options;
  const signingKeys = createRemoteJWKSet(new URL(options.jwksUrl));

  async function postForm(url: string, fields: Record<string, string>): Promise<string> {
    const credentials = { client_id: clientId, client_secret: await options.getClientSecret() };
    const response = await fetch(url, {
      method: "POST",
      body: new URLSearchParams({ ...fields, ...credentials }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${url} returned status ${response.status}: ${text}`);
    return text;
  }

  return {
    postForm,
    buildAuthorizationUrl({ state, nonce, redirectUri }) {
      const parameters = new URLSearchParams({
        ...options.authorizationParameters,
        response_type: "code",
        client_id: clientId,
        redirect_uri: redirectUri,
        state,
        nonce,
      });
      // Apple requires the spaces in `scope` to be percent-encoded.
      return `${options.authorizationUrl}?${parameters.toString().replaceAll("+", "%20")}`;
    },
    async exchangeCode({ code, nonce, redirectUri }) {
      const fields = { grant_type: "authorization_code", code, redirect_uri: redirectUri };
      const tokens = tokenResponseSchema.parse(
        JSON.parse(await postForm(options.tokenUrl, fields)),
      );
      const { payload } = await jwtVerify(tokens.id_token, signingKeys, {
        algorithms: ["RS256"],
        issuer: options.issuers,
        audience: clientId,
        requiredClaims: ["exp"],
      });
      const claims = claimsSchema.parse(payload);
      if (claims.nonce !== nonce) throw new Error('unexpected "nonce" claim value');
      return { claims, refreshToken: tokens.refresh_token };
    },
  };
}
