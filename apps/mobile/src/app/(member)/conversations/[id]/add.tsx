export { AddMembersScreen as default } from "@/features/messages/groups/group-screens";
