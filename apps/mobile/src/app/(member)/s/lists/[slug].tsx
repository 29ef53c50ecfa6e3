export { SharedListScreen as default } from "@/features/lists/detail/list-screen";
