export { ReplaceMovieScreen as default } from "@/features/season/replace-movie-screen";
