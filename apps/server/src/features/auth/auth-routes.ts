import {
  codeRequestSchema,
  codeVerificationSchema,
  signInResultSchema,
} from "@draftinee/contract/auth";

import { runTransaction } from "#shared/database/transaction";
import { definePublicRoute, defineRoute, type Route } from "#shared/http/route";

import { sendSignInCode, verifySignInCode } from "./email-sign-in-service";
import { endAllSessions, endSession } from "./session-service";

// The limits per IP address let 50 guests on one network each ask for several codes.
export const authRoutes: Route[] = [
  definePublicRoute({
    operationId: "requestSignInCode",
    method: "post",
    path: "/auth/email",
    rateLimit: { name: "code-request-ip", maxCount: 200, windowSec: 900 },
    body: codeRequestSchema,
    handle: (context, { body }) => sendSignInCode(context, body.email),
  }),
  definePublicRoute({
    operationId: "verifySignInCode",
    method: "post",
    path: "/auth/verify",
    rateLimit: { name: "code-verify-ip", maxCount: 500, windowSec: 900 },
    body: codeVerificationSchema,
    response: signInResultSchema,
    handle: (context, { body }) => verifySignInCode(context, body),
  }),
  defineRoute({
    operationId: "signOut",
    method: "post",
    path: "/auth/sign-out",
    access: "session",
    handle: ({ database }, { userId, sessionId }) => endSession(database, userId, sessionId),
  }),
  defineRoute({
    operationId: "signOutEverywhere",
    method: "post",
    path: "/auth/sign-out-everywhere",
    access: "session",
    handle: ({ database }, { userId }) =>
      runTransaction(database, (transaction) => endAllSessions(transaction, userId)),
  }),
];
