export { EditReviewScreen as default } from "@/features/reviews/edit-review-screen";
