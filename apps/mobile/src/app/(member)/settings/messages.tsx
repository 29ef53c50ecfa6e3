export { MessageSettingsScreen as default } from "@/features/messages/message-settings-screen";
