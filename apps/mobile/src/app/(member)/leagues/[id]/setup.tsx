export { EditLeagueScreen as default } from "@/features/leagues/edit-league-screen";
