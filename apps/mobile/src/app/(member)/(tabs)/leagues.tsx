export { LeaguesTabScreen as default } from "@/features/pools/leagues-tab-screen";
