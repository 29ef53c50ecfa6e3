export { EditPoolScreen as default } from "@/features/pools/setup/edit-pool-screen";
