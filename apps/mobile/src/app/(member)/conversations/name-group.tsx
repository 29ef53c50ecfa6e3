export { NameGroupScreen as default } from "@/features/messages/group-screens";
