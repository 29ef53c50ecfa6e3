export { MemberProfileScreen as default } from "@/features/profiles/member-profile-screen";
