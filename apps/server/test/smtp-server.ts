import { once } from "node:events";
import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";
import { afterAll, beforeAll, beforeEach } from "vitest";

/** Runs an SMTP server for the test file. It refuses connections while `isDown` is set. */
export function setUpSmtpServer() {
  const smtp = { messages: [], isDown: false };
  const server = new SMTPServer({
    authOptional: true,
    // smtp-server's own certificate has expired.
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onConnect: (_session, callback) => callback(smtp.isDown ? new Error("unavailable") : null),
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      smtp.messages.push({ recipients, source: await text(stream) });
      callback();
    },
  });
  beforeAll(async () => {
    const listener = server.listen(0, "127.0.0.1");
    await once(listener, "listening");
    smtp.url = `smtp://127.0.0.1:${listener.address().port}`;
  });
  beforeEach(() => void Object.assign(smtp, { messages: [], isDown: false }));
  afterAll(() => new Promise((resolve) => server.close(resolve)));
  return smtp;
}
