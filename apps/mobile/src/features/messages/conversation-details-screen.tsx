import type { Conversation } from "@draftinee/contract/messages";
import type { UserSummary } from "@draftinee/contract/users";
import { space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { UserRow } from "@/features/users/user-row";
import {
  api,
  useGetConversationQuery,
  useMuteConversationMutation,
} from "@/shared/api/generated-api";
import { undoOnFailure } from "@/shared/api/undo-on-failure";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { useAppDispatch } from "@/shared/runtime/runtime";
import { LinkRow } from "@/shared/ui/link-row";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { Section } from "@/shared/ui/section";
import { SwitchField } from "@/shared/ui/switch";
import { Text } from "@/shared/ui/text";

import { ConversationAvatar } from "./conversation-avatar";
import { getConversationTitle } from "./format-chat";
import { GroupDetails } from "./groups/group-details";
import { t } from "./translator";

function MuteSwitch({ conversation: { id, isMuted } }: { conversation: Conversation }): ReactNode {
  const dispatch = useAppDispatch();
  const [muteConversation] = useMuteConversationMutation();

  function saveMute(shouldMute: boolean): void {
    const body = { isMuted: shouldMute };
    const patch = dispatch(
      api.util.updateQueryData("getConversation", { id }, (cached) => Object.assign(cached, body)),
    );
    undoOnFailure(patch, muteConversation({ id, body }));
  }

  return (
    <SwitchField hint={t("mute_hint")} label={t("mute")} onChange={saveMute} value={isMuted} />
  );
}

function PartnerDetails({ partner }: { partner: UserSummary }): ReactNode {
  if (!partner.handle) return null;
  return <UserRow subtitle={t("view_profile_hint")} title={t("view_profile")} user={partner} />;
}

function LeagueChatDetails({
  conversation: { id, members },
}: {
  conversation: Conversation;
}): ReactNode {
  return (
    <>
      <LinkRow
        icon="trophy"
        onPress={() => router.navigate(`/leagues/${id}`)}
        subtitle={t("open_league_hint")}
        title={t("open_league")}
      />
      <Section title={t("members", { count: members.length })}>
        {members.map(({ user }) => (
          <UserRow key={user.id} user={user} />
        ))}
      </Section>
    </>
  );
}

function MemberDetails({ conversation }: { conversation: Conversation }): ReactNode {
  if (conversation.partner) return <PartnerDetails partner={conversation.partner} />;
  if (conversation.leagueId) return <LeagueChatDetails conversation={conversation} />;
  return <GroupDetails group={conversation} />;
}

export function ConversationDetailsScreen(): ReactNode {
  const conversationQuery = useGetConversationQuery({ id: useRouteId() });
  return (
    <Screen title={t("details")}>
      <QueryView query={conversationQuery}>
        {(conversation) => (
          <ScrollContent onRefresh={conversationQuery.refetch}>
            <View style={styles.heading}>
              <ConversationAvatar conversation={conversation} size={72} />
              <Text align="center" role="heading" variant="title">
                {getConversationTitle(conversation)}
              </Text>
            </View>
            <MuteSwitch conversation={conversation} />
            <MemberDetails conversation={conversation} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: space[2], paddingVertical: space[2] },
});
