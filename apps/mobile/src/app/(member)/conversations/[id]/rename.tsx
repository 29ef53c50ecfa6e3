export { RenameGroupScreen as default } from "@/features/messages/groups/group-screens";
