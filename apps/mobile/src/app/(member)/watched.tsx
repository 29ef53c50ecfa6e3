export { WatchedMoviesScreen as default } from "@/features/journal/watched-movies-screen";
