import type { Thought } from "@draftinee/contract/thoughts";
import type { ReactNode } from "react";

import { LikeButton } from "@/features/activity/like-button";
import { PostMenu } from "@/features/activity/post-menu";
import { PostRow } from "@/features/activity/post-row";
import type { PostSubject } from "@/features/activity/post-subject";
import { useDeleteAction } from "@/features/activity/use-delete-action";
import { useDeleteThoughtMutation } from "@/shared/api/generated-api";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

function buildSubject({ subjectType, subjectId: id, subject }: Thought): PostSubject {
  const path = subjectType === "movie" ? `/movies/${id}` : `/filmmakers/${id}`;
  return { id, title: subject.name, imageUrl: subject.imageUrl, path };
}

type Props = {
  thought: Thought;
  /** For the subject's own screens. */
  isSubjectHidden?: boolean;
};

export function ThoughtRow({ thought, isSubjectHidden }: Props): ReactNode {
  const { id, user } = thought;
  const [deleteThought] = useDeleteThoughtMutation();
  const isAuthor = useCurrentUser().id === user.id;
  const deleteAction = useDeleteAction({
    label: t("delete"),
    title: t("delete_title"),
    message: t("delete_message"),
    onDelete: () => deleteThought({ id }).unwrap(),
  });

  return (
    <PostRow
      actions={
        <>
          <LikeButton activityKey={{ verb: "thought", objectId: id }} serverState={thought} />
          <PostMenu
            actions={isAuthor ? [deleteAction] : []}
            author={user}
            targetId={id}
            targetType="thought"
          />
        </>
      }
      createdAt={thought.createdAt}
      subject={isSubjectHidden ? undefined : buildSubject(thought)}
      user={user}
      verb="thought"
    >
      <Text>{thought.body}</Text>
    </PostRow>
  );
}
