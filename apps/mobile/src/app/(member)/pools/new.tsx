export { CreatePoolScreen as default } from "@/features/pools/create-pool-screen";
