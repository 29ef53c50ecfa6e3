export { NewGroupScreen as default } from "@/features/messages/group-screens";
