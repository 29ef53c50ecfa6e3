export { CounterTradeScreen as default } from "@/features/trades/counter-trade-screen";
