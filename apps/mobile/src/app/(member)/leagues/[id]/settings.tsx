export { LeagueSettingsScreen as default } from "@/features/season/league-settings-screen";
