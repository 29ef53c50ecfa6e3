export { InviteCollaboratorScreen as default } from "@/features/lists/setup/invite-collaborator-screen";
