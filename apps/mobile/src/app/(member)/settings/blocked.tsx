export { BlockedUsersScreen as default } from "@/features/relationships/blocked-users-screen";
