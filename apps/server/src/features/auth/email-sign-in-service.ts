import { createHmac, randomInt } from "node:crypto";

import type { CodeVerification, SignInResult } from "@draftinee/contract/auth";
import { SIGN_IN_CODE } from "@draftinee/domain/auth";

import { upsertUserByEmail } from "#features/users/users-queries";
import type { ServerContext } from "#shared/context";
import { runTransaction } from "#shared/database/transaction";
import { BadRequestError, ServiceUnavailableError } from "#shared/http/errors";
import { consumeRateLimit, type RateLimit } from "#shared/http/rate-limit";
import type { Mail } from "#shared/ports/mailer";

import { consumeAttempt, deleteMatchingCode, upsertCode } from "./email-sign-in-queries";
import { linkPendingIdentity } from "./identity-service";
import { createSession } from "./session-service";

const CODES_PER_ADDRESS: RateLimit = { name: "code-request-email", maxCount: 5, windowSec: 900 };
/** Bounds the guesses at one account to 150 a day. */
const DAILY_CODES_PER_ADDRESS: RateLimit = {
  name: "code-request-email-daily",
  maxCount: 30,
  windowSec: 86_400,
};

/** Keyed with `secret`, since an unkeyed hash of six digits is reversed by enumeration. */
function hashCode(secret: string, { email, code }: CodeVerification): Buffer {
  return createHmac("sha256", secret).update(`${email}:${code}`).digest();
}

function buildCodeMail({ email, code }: CodeVerification): Mail {
  return {
    to: email,
    subject: `${code} is your Draftinee code`,
    text: [
      `Your Draftinee sign-in code is ${code}.`,
      `It works for ${SIGN_IN_CODE.lifetimeMinutes} minutes. If you didn't ask for it, you can ignore this email.`,
    ].join("\n\n"),
  };
}

/** Never reads `users`, so neither the response nor its timing shows who has an account. */
export async function sendSignInCode(context: ServerContext, email: string): Promise<void> {
  const { config, database, logger, mailer } = context;
  await consumeRateLimit(database, CODES_PER_ADDRESS, email);
  await consumeRateLimit(database, DAILY_CODES_PER_ADDRESS, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE.length)).padStart(SIGN_IN_CODE.length, "0");
  try {
    await mailer.send(buildCodeMail({ email, code }));
  } catch (error) {
    logger.error({ err: error }, "sign-in mail failed");
    throw new ServiceUnavailableError("We couldn't send the email. Try again in a few minutes.");
  }
  // After the mail, so that a failed delivery leaves the previous code working.
  await upsertCode(database, email, hashCode(config.AUTH_SECRET, { email, code }));
}

export async function verifySignInCode(
  { config, database }: ServerContext,
  verification: CodeVerification,
): Promise<SignInResult> {
  const { email, linkToken } = verification;
  // Outside the transaction, so that the refusal of a wrong code does not roll the count back.
  if (!(await consumeAttempt(database, email))) {
    throw new BadRequestError("That code no longer works. Ask for a new one.");
  }

  return runTransaction(database, async (transaction) => {
    const codeHash = hashCode(config.AUTH_SECRET, verification);
    if (!(await deleteMatchingCode(transaction, email, codeHash))) {
      throw new BadRequestError("That code isn't right. Check it and try again.");
    }
    const user = await upsertUserByEmail(transaction, email);
    return {
      token: await createSession(transaction, user.id),
      user: linkToken ? await linkPendingIdentity(transaction, user, linkToken) : user,
    };
  });
}
