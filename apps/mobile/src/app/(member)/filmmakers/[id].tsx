export { FilmmakerScreen as default } from "@/features/search/filmmaker-screen";
