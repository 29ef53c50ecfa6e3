import { MemberDiary } from "@/features/journal/diary/member-diary";
import { MemberLists } from "@/features/lists/member-lists";
import { MemberReviews } from "@/features/reviews/member-reviews";
import { MemberThoughts } from "@/features/thoughts/member-thoughts";
import type { IconName } from "@/shared/ui/icon-symbols";

import type { MemberView } from "./member-views-screen";
import { t } from "./translator";

type ActivityView = MemberView & { icon: IconName };

export const ACTIVITY_VIEWS: [ActivityView, ...ActivityView[]] = [
  { value: "diary", label: t("diary"), icon: "journal", List: MemberDiary },
  { value: "reviews", label: t("reviews"), icon: "edit", List: MemberReviews },
  { value: "thoughts", label: t("thoughts"), icon: "thought", List: MemberThoughts },
  { value: "lists", label: t("lists"), icon: "list", List: MemberLists },
];
