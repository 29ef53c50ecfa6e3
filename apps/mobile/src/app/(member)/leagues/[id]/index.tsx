export { LeagueHomeScreen as default } from "@/features/season/league-home-screen";
