export { ListScreen as default } from "@/features/lists/detail/list-screen";
