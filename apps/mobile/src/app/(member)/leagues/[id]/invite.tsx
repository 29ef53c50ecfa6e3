export { InviteMemberScreen as default } from "@/features/leagues/invite-member-screen";
