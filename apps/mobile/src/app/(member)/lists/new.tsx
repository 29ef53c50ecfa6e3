export { CreateListScreen as default } from "@/features/lists/create-list-screen";
