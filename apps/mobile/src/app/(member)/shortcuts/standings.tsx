export { StandingsShortcutScreen as default } from "@/features/shortcuts/shortcut-screens";
