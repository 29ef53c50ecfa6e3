export { EditPoolScreen as default } from "@/features/pools/edit-pool-screen";
