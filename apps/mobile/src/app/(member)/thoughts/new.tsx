export { NewThoughtScreen as default } from "@/features/thoughts/new-thought-screen";
