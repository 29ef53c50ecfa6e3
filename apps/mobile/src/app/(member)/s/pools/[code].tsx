export { JoinPoolScreen as default } from "@/features/pools/join-pool-screen";
