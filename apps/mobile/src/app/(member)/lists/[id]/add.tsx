export { AddListMoviesScreen as default } from "@/features/lists/adding/add-list-movies-screen";
