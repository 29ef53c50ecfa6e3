export { AddWatchlistMoviesScreen as default } from "@/features/lists/add-movies-screens";
