import { z } from "zod";

import type { IdentityProvider } from "#shared/ports/identity-provider";

import { createOidcClient } from "./oidc-client";
import { httpUrlSchema } from "./optional-environment";

export const googleConfigSchema = z.object({
  GOOGLE_CLIENT_ID: z.string(),
  GOOGLE_CLIENT_SECRET: z.string(),
  GOOGLE_AUTHORIZATION_URL: httpUrlSchema.default("https://accounts.google.com/o/oauth2/v2/auth"),
  GOOGLE_TOKEN_URL: httpUrlSchema.default("https://oauth2.googleapis.com/token"),
  GOOGLE_JWKS_URL: httpUrlSchema.default("https://www.googleapis.com/oauth2/v3/certs"),
});

export function createGoogleProvider(config: z.infer<typeof googleConfigSchema>): IdentityProvider {
  const client = createOidcClient({
    clientId: config.GOOGLE_CLIENT_ID,
    getClientSecret: () => config.GOOGLE_CLIENT_SECRET,
    issuers: ["https://accounts.google.com", "accounts.google.com"],
    authorizationUrl: config.GOOGLE_AUTHORIZATION_URL,
    authorizationParameters: { scope: "openid email profile", prompt: "select_account" },
    tokenUrl: config.GOOGLE_TOKEN_URL,
    jwksUrl: config.GOOGLE_JWKS_URL,
  });

  return {
    buildAuthorizationUrl: client.buildAuthorizationUrl,
    async exchangeCode(exchange) {
      const { claims } = await client.exchangeCode(exchange);
      // Any other address can have changed owner since Google verified it.
      const isHostedByGoogle = claims.email?.endsWith("@gmail.com") || Boolean(claims.hd);
      return {
        subject: claims.sub,
        email: claims.email,
        isEmailVerified: claims.email_verified && isHostedByGoogle,
        name: claims.name,
      };
    },
  };
}
