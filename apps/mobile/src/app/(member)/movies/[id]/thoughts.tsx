export { MovieThoughtsScreen as default } from "@/features/thoughts/movie-thoughts-screen";
