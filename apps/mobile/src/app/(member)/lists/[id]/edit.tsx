export { EditListScreen as default } from "@/features/lists/setup/edit-list-screen";
