export { LeagueSettingsScreen as default } from "@/features/season/settings/league-settings-screen";
