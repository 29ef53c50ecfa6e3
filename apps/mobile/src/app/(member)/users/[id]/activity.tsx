export { MemberActivityScreen as default } from "@/features/profiles/member-activity-screen";
