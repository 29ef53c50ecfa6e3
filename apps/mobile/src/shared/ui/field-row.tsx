import { minTouchSize, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FieldMessage } from "./field-message";
import { Text } from "./text";

type Props = { label: string; hint?: string; error?: string; children: ReactNode };

/** A label with its control beside it: a switch, a stepper or a date picker. */
export function FieldRow({ label, hint, error, children }: Props): ReactNode {
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.label}>
          <Text variant="bodyStrong">{label}</Text>
          <FieldMessage hint={hint} />
        </View>
        {children}
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: space[3], minHeight: minTouchSize },
  label: { flex: 1 },
});
