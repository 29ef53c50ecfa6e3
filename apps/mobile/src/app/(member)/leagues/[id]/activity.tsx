export { LeagueActivityScreen as default } from "@/features/season/activity/league-activity-screen";
