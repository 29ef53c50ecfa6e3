export { AddWatchlistMoviesScreen as default } from "@/features/lists/adding/add-movies-screens";
