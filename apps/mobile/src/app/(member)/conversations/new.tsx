export { NewConversationScreen as default } from "@/features/messages/new-conversation-screen";
