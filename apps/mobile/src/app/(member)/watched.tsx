export { WatchedMoviesScreen as default } from "@/features/journal/stats/watched-movies-screen";
