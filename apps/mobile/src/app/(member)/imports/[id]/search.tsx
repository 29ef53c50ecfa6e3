export { MatchSearchScreen as default } from "@/features/imports/match-search-screen";
