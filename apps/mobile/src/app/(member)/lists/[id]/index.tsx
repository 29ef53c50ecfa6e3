export { ListScreen as default } from "@/features/lists/list-screen";
