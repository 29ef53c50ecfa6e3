export { PoolScreen as default } from "@/features/pools/pool-screen";
