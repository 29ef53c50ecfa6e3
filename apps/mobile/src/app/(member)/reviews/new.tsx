export { NewReviewScreen as default } from "@/features/reviews/new-review-screen";
