export { NewGroupScreen as default } from "@/features/messages/groups/group-screens";
