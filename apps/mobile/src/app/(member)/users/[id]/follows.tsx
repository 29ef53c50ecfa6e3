export { FollowsScreen as default } from "@/features/profiles/follows-screen";
