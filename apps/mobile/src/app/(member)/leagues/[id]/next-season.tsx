export { NextSeasonScreen as default } from "@/features/season/next-season-screen";
