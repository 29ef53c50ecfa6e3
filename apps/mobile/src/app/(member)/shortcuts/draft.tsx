export { DraftShortcutScreen as default } from "@/features/shortcuts/shortcut-screens";
