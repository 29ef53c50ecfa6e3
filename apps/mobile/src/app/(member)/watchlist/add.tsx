export { AddWatchlistMoviesScreen as default } from "@/features/lists/adding/add-watchlist-movies-screen";
