export { LeagueHomeScreen as default } from "@/features/season/home/league-home-screen";
