import { createPrivateKey } from "node:crypto";

import { SignJWT } from "jose";
import { z } from "zod";

import type { IdentityProvider } from "#shared/ports/identity-provider";

import { createOidcClient } from "./oidc-client";
import { httpUrlSchema } from "./optional-environment";

const APPLE_ISSUER = "https://appleid.apple.com";

const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll("\\n", "\n"));
  } catch {
    context.addIssue("must be the contents of a .p8 file");
    return z.NEVER;
  }
});

export const appleConfigSchema = z.object({
  APPLE_SIGN_IN_SERVICES_ID: z.string(),
  APPLE_SIGN_IN_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_PRIVATE_KEY: privateKeySchema,
  APPLE_SIGN_IN_URL: httpUrlSchema.default(`${APPLE_ISSUER}/auth`),
});

const userFieldSchema = z.object({
  name: z.object({ firstName: z.string().default(""), lastName: z.string().default("") }),
});

/** Apple sends the name once, as unsigned JSON in the first callback's `user` field. */
function parseName(userField = ""): string | undefined {
  try {
    const { name } = userFieldSchema.parse(JSON.parse(userField));
    return `${name.firstName} ${name.lastName}`;
  } catch {
    return undefined;
  }
}

export function createAppleProvider(config: z.infer<typeof appleConfigSchema>): IdentityProvider {
  function signClientSecret(): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: "ES256", kid: config.APPLE_SIGN_IN_KEY_ID })
      .setIssuer(config.APPLE_SIGN_IN_TEAM_ID)
      .setSubject(config.APPLE_SIGN_IN_SERVICES_ID)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime("5 minutes")
      .sign(config.APPLE_SIGN_IN_PRIVATE_KEY);
  }

  const client = createOidcClient({
    clientId: config.APPLE_SIGN_IN_SERVICES_ID,
    getClientSecret: signClientSecret,
    issuers: [APPLE_ISSUER],
    authorizationUrl: `${config.APPLE_SIGN_IN_URL}/authorize`,
    authorizationParameters: { scope: "name email", response_mode: "form_post" },
    tokenUrl: `${config.APPLE_SIGN_IN_URL}/token`,
    jwksUrl: `${config.APPLE_SIGN_IN_URL}/keys`,
  });

  return {
    buildAuthorizationUrl: client.buildAuthorizationUrl,
    async exchangeCode(exchange) {
      const { claims, refreshToken } = await client.exchangeCode(exchange);
      return {
        subject: claims.sub,
        email: claims.email,
        isEmailVerified: claims.email_verified,
        name: parseName(exchange.userField),
        refreshToken,
      };
    },
    async revokeToken(token) {
      const fields = { token, token_type_hint: "refresh_token" };
      await client.postForm(`${config.APPLE_SIGN_IN_URL}/revoke`, fields);
    },
  };
}
