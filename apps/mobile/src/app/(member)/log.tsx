export { LogScreen as default } from "@/features/journal/logging/log-screen";
