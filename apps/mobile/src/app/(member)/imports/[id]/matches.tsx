export { UnmatchedFilmsScreen as default } from "@/features/imports/unmatched-films-screen";
