export { RenameGroupScreen as default } from "@/features/messages/groups/rename-group-screen";
