export { CollaboratorsScreen as default } from "@/features/lists/collaborators-screen";
