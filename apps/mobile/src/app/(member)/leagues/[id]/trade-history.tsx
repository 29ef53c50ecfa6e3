export { TradeHistoryScreen as default } from "@/features/trades/trade-history-screen";
