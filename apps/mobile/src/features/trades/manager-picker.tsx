import type { LeagueMember } from "@draftinee/contract/leagues";
import { gutter } from "@draftinee/design-tokens";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useCurrentUser } from "@/shared/session/use-current-user";
import { ChipGroup } from "@/shared/ui/chip-group";

import { t } from "./translator";

type Props = {
  label: string;
  managers: LeagueMember[];
  managerId: string;
  onChange: (managerId: string) => void;
};

/** One scrolling line of chips. The initial choice comes first, so that it starts in view. */
export function ManagerPicker({ label, managers, managerId, onChange }: Props): ReactNode {
  const currentUserId = useCurrentUser().id;
  const [initialId] = useState(managerId);
  const options = managers
    .map(({ user }) => ({
      value: user.id,
      label: user.id === currentUserId ? t("you") : user.displayName,
    }))
    .sort(
      (first, second) => Number(second.value === initialId) - Number(first.value === initialId),
    );
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
    >
      <ChipGroup label={label} onChange={onChange} options={options} value={managerId} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -gutter },
  content: { paddingHorizontal: gutter },
});
