export { CreateListScreen as default } from "@/features/lists/setup/create-list-screen";
