export { NameGroupScreen as default } from "@/features/messages/groups/name-group-screen";
