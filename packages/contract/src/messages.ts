import {
  GROUP_MEMBER_COUNT,
  MAX_GROUP_TITLE_LENGTH,
  MAX_MESSAGE_LENGTH,
} from "@draftinee/domain/messages";
import { z } from "zod";

import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from "./common";
import { userSummarySchema } from "./users";

export const GROUP_SIZE_MESSAGE = `A group has ${GROUP_MEMBER_COUNT.min} to ${GROUP_MEMBER_COUNT.max} members`;

const memberIdsSchema = z
  .array(idSchema)
  .min(1, "Choose at least one person")
  .max(GROUP_MEMBER_COUNT.max, GROUP_SIZE_MESSAGE);

export const newMembersSchema = z.object({ memberIds: memberIdsSchema });
export const groupTitleSchema = z.object({
  title: createTextSchema(MAX_GROUP_TITLE_LENGTH, "Name your group"),
});
export const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });

/** The creator is a member whether or not `memberIds` lists them. */
export const newConversationSchema = z.discriminatedUnion("type", [
  newMembersSchema.extend({ id: idSchema.optional(), type: z.literal("dm") }),
  newMembersSchema.extend({
    id: idSchema.optional(),
    type: z.literal("group"),
    ...groupTitleSchema.shape,
  }),
]);
export type NewConversation = z.infer<typeof newConversationSchema>;

/** A sender's repeated `clientId` returns the first message and delivers nothing. */
export const newMessageSchema = z.object({
  clientId: z.string().min(1).max(64),
  body: createTextSchema(MAX_MESSAGE_LENGTH, "Write a message"),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

export const readRequestSchema = z.object({ sequence: z.int32().min(0) });
export const muteRequestSchema = z.object({ isMuted: z.boolean() });

export const messageSettingsSchema = z.object({ messagePolicy: z.enum(["everyone", "following"]) });
export type MessageSettings = z.infer<typeof messageSettingsSchema>;

export const messageSchema = z
  .object({
    id: idSchema,
    conversationId: idSchema,
    /** Orders the conversation's messages. Deleted and hidden messages leave gaps. */
    sequence: z.int(),
    senderId: idSchema,
    sender: userSummarySchema,
    clientId: z.string(),
    body: z.string(),
    createdAt: timestampSchema,
    readBy: z.array(idSchema),
  })
  .meta({ id: "Message" });
export type Message = z.infer<typeof messageSchema>;

const conversationRecordSchema = z.object({
  id: idSchema,
  type: z.enum(["dm", "group"]),
  title: z.string().nullable(),
  ownerId: idSchema.nullable(),
  /** Set for a league's chat, which is a group that the league manages. */
  leagueId: idSchema.nullable(),
  lastMessageAt: timestampSchema,
});
export type ConversationRecord = z.infer<typeof conversationRecordSchema>;

/** A conversation as one member sees it. */
const conversationHeaderSchema = conversationRecordSchema.extend({
  memberIds: z.array(idSchema),
  /** The other member of a direct conversation. */
  partner: z.union([userSummarySchema, z.null()]),
  isMuted: z.boolean(),
});
export type ConversationHeader = z.infer<typeof conversationHeaderSchema>;

const conversationMemberSchema = z.object({
  userId: idSchema,
  user: userSummarySchema,
  lastReadSequence: z.int(),
});
export type ConversationMember = z.infer<typeof conversationMemberSchema>;

export const conversationSchema = conversationHeaderSchema
  .extend({ members: z.array(conversationMemberSchema), canSend: z.boolean() })
  .meta({ id: "Conversation" });
export type Conversation = z.infer<typeof conversationSchema>;

const conversationSummarySchema = conversationHeaderSchema
  .extend({
    unreadCount: z.int(),
    lastMessage: messageSchema.pick({ sender: true, body: true, createdAt: true }).nullable(),
  })
  .meta({ id: "ConversationSummary" });
export type ConversationSummary = z.infer<typeof conversationSummarySchema>;

export const conversationPageSchema = createPageSchema(conversationSummarySchema);

/** Newest first. */
export const messagePageSchema = createPageSchema(messageSchema).extend({
  conversation: conversationSchema,
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export type ChatEvent = { conversationId: string } & (
  | { type: "message"; message: Message }
  | { type: "message_deleted"; messageId: string }
  | { type: "read"; userId: string; sequence: number }
  | { type: "typing"; userId: string }
);
