export { JoinLeagueScreen as default } from "@/features/leagues/join-league-screen";
