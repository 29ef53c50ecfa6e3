export { InviteCollaboratorScreen as default } from "@/features/lists/invite-collaborator-screen";
