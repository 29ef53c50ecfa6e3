import type { PoolSetup } from "@draftinee/contract/pool-setup";
import { space } from "@draftinee/design-tokens";
import { CATEGORY_POINTS, NOMINEE_COUNT } from "@draftinee/domain/pools";
import type { ReactNode } from "react";
import { useController, useFieldArray, type Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { FormTextField } from "@/shared/forms/form-text-field";
import { Button } from "@/shared/ui/button";
import { ButtonRow } from "@/shared/ui/button-row";
import { FieldRow } from "@/shared/ui/field-row";
import { IconButton } from "@/shared/ui/icon-button";
import { Stepper } from "@/shared/ui/stepper";

import { t } from "../translator";

type Props = { control: Control<PoolSetup>; index: number; onRemove: () => void };

export function CategoryEditor({ control, index, onRemove }: Props): ReactNode {
  const { field: points } = useController({ control, name: `categories.${index}.points` });
  const nominees = useFieldArray({ control, name: `categories.${index}.nominees` });
  return (
    <View style={styles.editor}>
      <FormTextField
        control={control}
        label={t("category_name")}
        name={`categories.${index}.name`}
      />
      <FieldRow label={t("points")}>
        <Stepper
          label={t("points")}
          onChange={points.onChange}
          range={CATEGORY_POINTS}
          value={points.value}
        />
      </FieldRow>
      {nominees.fields.map((field, nomineeIndex) => (
        <View key={field.id} style={styles.nominee}>
          <View style={styles.nomineeField}>
            <FormTextField
              autoCapitalize="words"
              control={control}
              label={t("nominee_label", { number: nomineeIndex + 1 })}
              name={`categories.${index}.nominees.${nomineeIndex}.name`}
            />
          </View>
          <View style={styles.removeButton}>
            <IconButton
              color="textSecondary"
              icon="delete"
              isPlain
              label={t("remove_nominee", { number: nomineeIndex + 1 })}
              onPress={() => nominees.remove(nomineeIndex)}
            />
          </View>
        </View>
      ))}
      <ButtonRow>
        {nominees.fields.length < NOMINEE_COUNT.max && (
          <Button
            isCompact
            label={t("add_nominee")}
            onPress={() => nominees.append({ name: "" })}
            variant="secondary"
          />
        )}
        <Button isCompact label={t("remove_category")} onPress={onRemove} variant="destructive" />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: space[3], paddingVertical: space[4] },
  nominee: { flexDirection: "row", gap: space[1] },
  nomineeField: { flex: 1 },
  removeButton: { paddingTop: space[8] },
});
