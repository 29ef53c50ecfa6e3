import type { Config } from "#shared/config";
import type { Adapters } from "#shared/context";

import { createSmtpMailer } from "./smtp-mailer";

/** Builds the real adapters for `main.ts` and `admin.ts`. */
export function createProductionAdapters(config: Config): Adapters {
  return {
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  };
}
