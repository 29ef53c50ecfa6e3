export { ConversationDetailsScreen as default } from "@/features/messages/conversation-details-screen";
