export { AddMembersScreen as default } from "@/features/messages/group-screens";
