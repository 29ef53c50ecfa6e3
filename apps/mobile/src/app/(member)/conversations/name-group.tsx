export { NameGroupScreen as default } from "@/features/messages/groups/group-screens";
