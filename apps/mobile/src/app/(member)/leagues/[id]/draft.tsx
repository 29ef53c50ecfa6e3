export { DraftRoomScreen as default } from "@/features/draft/draft-room-screen";
