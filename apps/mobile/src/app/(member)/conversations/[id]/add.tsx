export { AddMembersScreen as default } from "@/features/messages/groups/add-members-screen";
