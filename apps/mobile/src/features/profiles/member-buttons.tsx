import type { Profile } from "@draftinee/contract/profiles";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { FollowButton } from "@/features/relationships/follow-button";
import { useCreateConversationMutation } from "@/shared/api/generated-api";
import { Button } from "@/shared/ui/button";
import { ButtonRow } from "@/shared/ui/button-row";

import { t } from "./translator";

export function MemberButtons({ profile }: { profile: Profile }): ReactNode {
  const [createConversation] = useCreateConversationMutation();

  async function openDirectConversation(): Promise<void> {
    const conversation = await createConversation({
      body: { type: "dm", memberIds: [profile.id] },
    }).unwrap();
    router.navigate(`/conversations/${conversation.id}`);
  }

  return (
    <ButtonRow>
      <FollowButton user={profile} />
      <Button isCompact label={t("message")} onPress={openDirectConversation} variant="secondary" />
    </ButtonRow>
  );
}
