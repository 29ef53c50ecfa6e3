export { LogScreen as default } from "@/features/journal/log-screen";
