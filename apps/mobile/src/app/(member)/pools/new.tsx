export { CreatePoolScreen as default } from "@/features/pools/setup/create-pool-screen";
