import { GROUP_MEMBER_COUNT } from "@draftinee/domain/messages";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { UserRow } from "@/features/users/user-row";
import { UserSearchResults } from "@/features/users/user-search-results";
import { useCreateConversationMutation } from "@/shared/api/generated-api";
import { IconAvatar } from "@/shared/ui/icon-avatar";
import { ListRow } from "@/shared/ui/list-row";
import { Screen } from "@/shared/ui/screen";
import { SearchField } from "@/shared/ui/search-field";
import { Toolbar } from "@/shared/ui/toolbar";

import { t } from "../translator";

export function NewConversationScreen(): ReactNode {
  const [query, setQuery] = useState("");
  const [createConversation] = useCreateConversationMutation();

  /** A pair has one conversation, so the request needs no client id. */
  async function openDirectConversation(userId: string): Promise<void> {
    const { id } = await createConversation({ body: { type: "dm", memberIds: [userId] } }).unwrap();
    router.replace(`/conversations/${id}`);
  }

  return (
    <Screen title={t("new_message")}>
      <Toolbar>
        <SearchField label={t("search_people")} onSearch={setQuery} />
        {query === "" && (
          <ListRow
            leading={<IconAvatar icon="group" />}
            onPress={() => router.navigate("/conversations/new-group")}
            subtitle={t("new_group_hint", { count: GROUP_MEMBER_COUNT.max })}
            title={t("new_group")}
            titleColor="accent"
          />
        )}
      </Toolbar>
      <UserSearchResults
        query={query}
        renderUser={(user) => (
          <UserRow onPress={() => openDirectConversation(user.id)} user={user} />
        )}
      />
    </Screen>
  );
}
