import type { Message } from "@draftinee/contract/messages";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type UnsentMessage = Pick<Message, "clientId" | "conversationId" | "body" | "createdAt"> & {
  /** The server's reason, when it refused the last attempt. */
  refusal?: string;
};

type ComposerState = {
  /** The composer's text, by conversation id. */
  drafts: Record<string, string>;
  /** The messages that the server has not confirmed, oldest first. */
  unsentMessages: UnsentMessage[];
  /** The client ids to send, in order. It is not stored, so a restart leaves each message failed. */
  sendQueue: string[];
};

export type ComposerRootState = { composer: ComposerState };

const initialState: ComposerState = { drafts: {}, unsentMessages: [], sendQueue: [] };

export const composerSlice = createSlice({
  name: "composer",
  initialState,
  reducers: {
    draftChanged: (state, { payload }: PayloadAction<{ conversationId: string; text: string }>) => {
      state.drafts[payload.conversationId] = payload.text;
    },
    messageSubmitted: (state, { payload }: PayloadAction<UnsentMessage>) => {
      delete state.drafts[payload.conversationId];
      state.unsentMessages.push(payload);
      state.sendQueue.push(payload.clientId);
    },
    messageRetried: (state, { payload: clientId }: PayloadAction<string>) => {
      const isUnsent = state.unsentMessages.some((message) => message.clientId === clientId);
      if (isUnsent && !state.sendQueue.includes(clientId)) state.sendQueue.push(clientId);
    },
    /** The messages queued behind a failed one fail with it, so that none overtakes it. */
    messageFailed: (
      state,
      { payload }: PayloadAction<Pick<UnsentMessage, "clientId" | "refusal">>,
    ) => {
      // The socket may have confirmed the message while its response was lost.
      const message = state.unsentMessages.find(({ clientId }) => clientId === payload.clientId);
      if (!message) return;
      message.refusal = payload.refusal;
      state.sendQueue = [];
    },
    /** The server confirmed the message, or the user deleted it. */
    unsentMessageRemoved: (state, { payload: clientId }: PayloadAction<string>) => {
      state.unsentMessages = state.unsentMessages.filter(
        (message) => message.clientId !== clientId,
      );
      state.sendQueue = state.sendQueue.filter((queuedId) => queuedId !== clientId);
    },
  },
  selectors: {
    selectDrafts: (state) => state.drafts,
    selectUnsentMessages: (state) => state.unsentMessages,
    selectSendQueue: (state) => state.sendQueue,
    selectHasFailedMessage: ({ unsentMessages, sendQueue }, conversationId: string) =>
      unsentMessages.some(
        (message) =>
          message.conversationId === conversationId && !sendQueue.includes(message.clientId),
      ),
    selectNextQueuedMessage: ({ unsentMessages, sendQueue }) =>
      unsentMessages.find(({ clientId }) => clientId === sendQueue[0]),
  },
});

export const {
  draftChanged,
  messageSubmitted,
  messageRetried,
  messageFailed,
  unsentMessageRemoved,
} = composerSlice.actions;
export const {
  selectDrafts,
  selectUnsentMessages,
  selectSendQueue,
  selectHasFailedMessage,
  selectNextQueuedMessage,
} = composerSlice.selectors;
