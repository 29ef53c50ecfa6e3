export { AddListMoviesScreen as default } from "@/features/lists/add-movies-screens";
