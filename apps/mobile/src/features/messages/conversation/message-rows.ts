import type { Message } from "@draftinee/contract/messages";
import type { UserSummary } from "@draftinee/contract/users";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isSameDay } from "date-fns/isSameDay";

import type { UnsentMessage } from "../composer-slice";

const MAX_CLUSTER_GAP_MINUTES = 5;

/** Only a message that the server has confirmed has an `id`. */
type ListedMessage = Message | (UnsentMessage & { sender: UserSummary });

/** A cluster is a run of one sender's messages, close in time and on one day. */
export type MessageRow = {
  /** Stays the same when the server confirms an unsent message. */
  key: string;
  message: ListedMessage;
  isOwn: boolean;
  isDayStart: boolean;
  isClusterStart: boolean;
  isClusterEnd: boolean;
};

function getRowKey({ sender, clientId }: ListedMessage): string {
  return `${sender.id}:${clientId}`;
}

function isSameCluster(
  older: ListedMessage | undefined,
  newer: ListedMessage | undefined,
): boolean {
  if (!older || !newer) return false;
  return (
    older.sender.id === newer.sender.id &&
    isSameDay(older.createdAt, newer.createdAt) &&
    differenceInMinutes(newer.createdAt, older.createdAt) < MAX_CLUSTER_GAP_MINUTES
  );
}

/** `messages` and the result are newest first; `unsentMessages` is oldest first. */
export function buildMessageRows(
  messages: Message[],
  unsentMessages: UnsentMessage[],
  viewer: UserSummary,
): MessageRow[] {
  const confirmedKeys = new Set(messages.map(getRowKey));
  const unconfirmedMessages = unsentMessages
    .map((message) => ({ ...message, sender: viewer }))
    .filter((message) => !confirmedKeys.has(getRowKey(message)));
  const listedMessages = [...unconfirmedMessages.reverse(), ...messages];

  return listedMessages.map((message, index) => {
    const older = listedMessages[index + 1];
    return {
      key: getRowKey(message),
      message,
      isOwn: message.sender.id === viewer.id,
      isDayStart: !older || !isSameDay(older.createdAt, message.createdAt),
      isClusterStart: !isSameCluster(older, message),
      isClusterEnd: !isSameCluster(message, listedMessages[index - 1]),
    };
  });
}
