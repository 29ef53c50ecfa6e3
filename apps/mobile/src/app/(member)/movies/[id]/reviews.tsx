export { MovieReviewsScreen as default } from "@/features/reviews/movie-reviews-screen";
