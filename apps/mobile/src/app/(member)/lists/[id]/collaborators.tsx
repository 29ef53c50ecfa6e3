export { CollaboratorsScreen as default } from "@/features/lists/setup/collaborators-screen";
