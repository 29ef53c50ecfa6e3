import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { t } from "@/shared/i18n/translator";

import { Button } from "./button";
import { Dialog } from "./dialog";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import type { IconName } from "./icon-symbols";
import { ListRow } from "./list-row";

export type MenuAction = {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  isDestructive?: boolean;
  /** Disables the action, and shows under its label. */
  disabledReason?: string;
};

type MenuProps = { title: string; actions: MenuAction[] };

function MenuRow({ action, onDismiss }: { action: MenuAction; onDismiss: () => void }): ReactNode {
  const enabledColor = action.isDestructive ? "error" : "textPrimary";
  const color = action.disabledReason ? "textSecondary" : enabledColor;

  function runAction(): unknown {
    onDismiss();
    return action.onPress();
  }

  return (
    <ListRow
      leading={<Icon color={color} name={action.icon} />}
      onPress={action.disabledReason ? undefined : runAction}
      subtitle={action.disabledReason}
      title={action.label}
      titleColor={color}
    />
  );
}

/** Open while it is mounted. */
export function ActionMenu({
  title,
  actions,
  onDismiss,
}: MenuProps & { onDismiss: () => void }): ReactNode {
  return (
    <Dialog onDismiss={onDismiss} title={title}>
      <View>
        {actions.map((action) => (
          <MenuRow action={action} key={action.label} onDismiss={onDismiss} />
        ))}
      </View>
      <Button isCompact label={t("close")} onPress={onDismiss} variant="secondary" />
    </Dialog>
  );
}

/**
 * A "more" button, labelled `title`, that opens an `ActionMenu`. In a `VirtualList` row, key it by
 * the item's id, or a recycled row would keep the menu open with another item's actions.
 */
export function MenuButton({ isPlain, ...menu }: MenuProps & { isPlain?: boolean }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        color={isPlain ? "textSecondary" : undefined}
        icon="more"
        isPlain={isPlain}
        label={menu.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionMenu {...menu} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
