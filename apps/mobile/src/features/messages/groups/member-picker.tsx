import type { UserSummary } from "@draftinee/contract/users";
import { GROUP_MEMBER_COUNT } from "@draftinee/domain/messages";
import { useState, type ReactElement, type ReactNode } from "react";

import { UserRow } from "@/features/users/user-row";
import { UserSearchResults } from "@/features/users/user-search-results";
import { joinDetails } from "@/shared/i18n/format";
import { Button } from "@/shared/ui/button";
import { Footer } from "@/shared/ui/footer";
import { Icon } from "@/shared/ui/icon";
import { SearchField } from "@/shared/ui/search-field";
import { Text } from "@/shared/ui/text";
import { Toolbar } from "@/shared/ui/toolbar";

import { t } from "../translator";

type Props = {
  /** The group's current members, who cannot be chosen and count toward its limit. */
  memberIds: string[];
  submitLabel: string;
  onSubmit: (userIds: string[]) => unknown;
};

function getDisabledReason(memberCount: number, selectedCount: number): string | undefined {
  const { max } = GROUP_MEMBER_COUNT;
  if (selectedCount === 0) return t("choose_people");
  return memberCount + selectedCount > max ? t("too_many_people", { count: max }) : undefined;
}

export function MemberPicker({ memberIds, submitLabel, onSubmit }: Props): ReactNode {
  const [query, setQuery] = useState("");
  const [selectedUsers, setSelectedUsers] = useState<UserSummary[]>([]);

  function renderUser(user: UserSummary): ReactElement {
    if (memberIds.includes(user.id)) {
      return <UserRow onPress={undefined} subtitle={t("already_member")} user={user} />;
    }
    const otherUsers = selectedUsers.filter(({ id }) => id !== user.id);
    const isSelected = otherUsers.length < selectedUsers.length;
    return (
      <UserRow
        isSelected={isSelected}
        onPress={() => setSelectedUsers(isSelected ? otherUsers : [...otherUsers, user])}
        trailing={
          isSelected ? (
            <Icon color="accent" name="check" />
          ) : (
            <Icon color="textSecondary" name="add" />
          )
        }
        user={user}
      />
    );
  }

  return (
    <>
      <Toolbar>
        <SearchField label={t("search_people")} onSearch={setQuery} />
      </Toolbar>
      <UserSearchResults query={query} renderUser={renderUser} />
      <Footer>
        {selectedUsers.length > 0 && (
          <Text color="textSecondary" numberOfLines={2} variant="caption">
            {joinDetails(
              t("selected", { count: selectedUsers.length }),
              ...selectedUsers.map((user) => user.displayName),
            )}
          </Text>
        )}
        <Button
          disabledReason={getDisabledReason(memberIds.length, selectedUsers.length)}
          label={submitLabel}
          onPress={() => onSubmit(selectedUsers.map((user) => user.id))}
        />
      </Footer>
    </>
  );
}
