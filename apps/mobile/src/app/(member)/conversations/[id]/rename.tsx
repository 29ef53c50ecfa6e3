export { RenameGroupScreen as default } from "@/features/messages/group-screens";
