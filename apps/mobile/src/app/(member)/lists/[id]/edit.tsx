export { EditListScreen as default } from "@/features/lists/edit-list-screen";
