export { NewTradeScreen as default } from "@/features/trades/new-trade-screen";
