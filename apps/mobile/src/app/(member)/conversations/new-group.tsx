export { NewGroupScreen as default } from "@/features/messages/groups/new-group-screen";
