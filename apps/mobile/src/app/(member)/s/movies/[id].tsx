export { MovieDetailScreen as default } from "@/features/movie-detail/movie-detail-screen";
