export { NewConversationScreen as default } from "@/features/messages/inbox/new-conversation-screen";
