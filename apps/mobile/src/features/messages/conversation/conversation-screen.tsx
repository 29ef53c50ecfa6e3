import { router } from "expo-router";
import type { ReactNode } from "react";

import { useListMessagesPagesInfiniteQuery } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { IconButton } from "@/shared/ui/icon-button";
import { Screen } from "@/shared/ui/screen";

import { getConversationTitle } from "../format-chat";
import { t } from "../translator";
import { ConversationView } from "./conversation-view";

export function ConversationScreen(): ReactNode {
  const id = useRouteId();
  // This shares its request with the view's history.
  const conversation = useListMessagesPagesInfiniteQuery({ id }).currentData?.pages[0]
    ?.conversation;
  return (
    <Screen
      headerActions={
        conversation && (
          <IconButton
            icon="info"
            label={t("details")}
            onPress={() => router.navigate(`/conversations/${id}/details`)}
          />
        )
      }
      title={conversation && getConversationTitle(conversation)}
    >
      <ConversationView conversationId={id} key={id} />
    </Screen>
  );
}
