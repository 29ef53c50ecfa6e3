export { ImportRowsScreen as default } from "@/features/imports/import-rows-screen";
