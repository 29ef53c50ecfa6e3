export { TopMoviesScreen as default } from "@/features/profiles/top-movies-screen";
