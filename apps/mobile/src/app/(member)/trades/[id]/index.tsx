export { TradeScreen as default } from "@/features/trades/trade-screen";
