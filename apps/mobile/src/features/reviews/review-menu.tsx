import type { Review } from "@draftinee/contract/reviews";
import { buildShareUrl } from "@draftinee/domain/links";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { PostMenu } from "@/features/activity/post-menu";
import { useDeleteAction } from "@/features/activity/use-delete-action";
import { useDeleteReviewMutation } from "@/shared/api/generated-api";
import { useServices } from "@/shared/runtime/runtime";
import { useCurrentUser } from "@/shared/session/use-current-user";
import type { MenuAction } from "@/shared/ui/action-menu";

import { t } from "./translator";

type Props = { review: Review; onDeleted?: () => void };

export function ReviewMenu({ review: { id, user, movie }, onDeleted }: Props): ReactNode {
  const { apiUrl, shareText } = useServices();
  const [deleteReview] = useDeleteReviewMutation();
  const isAuthor = useCurrentUser().id === user.id;
  const url = buildShareUrl(apiUrl, "reviews", id);

  const shareAction: MenuAction = {
    label: t("share"),
    icon: "share",
    onPress: () =>
      shareText(t("share_message", { name: user.displayName, title: movie.title, url })),
  };
  const editAction: MenuAction = {
    label: t("edit"),
    icon: "edit",
    onPress: () => router.navigate(`/reviews/${id}/edit`),
  };
  const deleteAction = useDeleteAction({
    label: t("delete"),
    title: t("delete_title"),
    message: t("delete_message"),
    onDelete: () => deleteReview({ id }).unwrap().then(onDeleted),
  });

  return (
    <PostMenu
      actions={isAuthor ? [shareAction, editAction, deleteAction] : [shareAction]}
      author={user}
      targetId={id}
      targetType="review"
    />
  );
}
