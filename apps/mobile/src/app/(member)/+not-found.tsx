export { UnknownLinkScreen as default } from "@/features/links/unknown-link-screen";
