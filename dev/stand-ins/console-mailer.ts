import type { Mail, Mailer } from "@draftinee/server/shared/ports/mailer";

/** Prints each mail's subject, which holds the sign-in code, and keeps the mail, newest first. */
export function createConsoleMailer(
  printLine: (line: string) => void,
): Mailer & { sentMail: Mail[] } {
  const sentMail: Mail[] = [];
  return {
    sentMail,
    async send(mail) {
      sentMail.unshift(mail);
      printLine(`Mail to ${mail.to}: ${mail.subject}`);
    },
  };
}
