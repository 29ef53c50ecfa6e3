export { SharedListScreen as default } from "@/features/lists/list-screen";
