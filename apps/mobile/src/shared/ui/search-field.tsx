import { radius, space } from "@draftinee/design-tokens";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n/translator";
import { useColors } from "@/shared/theme/theme";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { TextInput } from "./text-input";

const DEBOUNCE_MS = 300;

type Props = { label: string; onSearch: (query: string) => void; autoFocus?: boolean };

/** Holds its own text, so a keystroke re-renders only the field. `onSearch` is debounced. */
export function SearchField({ label, onSearch, autoFocus }: Props): ReactNode {
  const colors = useColors();
  const [text, setText] = useState("");
  const emitSearch = useEffectEvent(onSearch);

  useEffect(() => {
    const timer = setTimeout(() => emitSearch(text.trim()), text ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      <Icon color="textSecondary" name="search" size={20} />
      <TextInput
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        label={label}
        onChangeText={setText}
        role="searchbox"
        value={text}
      />
      {text ? (
        <IconButton
          color="textSecondary"
          icon="close"
          isPlain
          label={t("clear_search")}
          onPress={() => setText("")}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    alignItems: "center",
    borderRadius: radius.input,
    borderWidth: 1,
    flexDirection: "row",
    gap: space[2],
    paddingLeft: space[3],
  },
});
