import type { NotificationContent } from "@draftinee/contract/notifications";
import type { PushSender, UserDeviceToken } from "@draftinee/server/shared/ports/push-sender";

type FakePushSender = PushSender & {
  tokens: UserDeviceToken[];
  pushes: (NotificationContent & { userId: string })[];
};

/** Prints each push, and keeps the tokens and pushes for tests. */
export function createFakePushSender(printLine: (line: string) => void): FakePushSender {
  const tokens: FakePushSender["tokens"] = [];
  const pushes: FakePushSender["pushes"] = [];
  return {
    tokens,
    pushes,
    async register(token) {
      tokens.push(token);
    },
    async send(userId, payload) {
      pushes.push({ ...payload, userId });
      printLine(`Push to ${userId}: ${payload.title}`);
    },
  };
}
