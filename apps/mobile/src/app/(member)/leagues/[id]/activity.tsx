export { LeagueActivityScreen as default } from "@/features/season/league-activity-screen";
