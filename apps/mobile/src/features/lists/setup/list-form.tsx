import { listSettingsSchema, type ListSettings } from "@draftinee/contract/lists";
import { useState, type ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import type { z } from "zod";

import { FormScreen } from "@/shared/forms/form-screen";
import { FormTextField } from "@/shared/forms/form-text-field";
import { useDiscardGuard } from "@/shared/forms/use-discard-guard";
import { useSchemaForm } from "@/shared/forms/use-schema-form";
import { Button } from "@/shared/ui/button";
import { ChipGroup } from "@/shared/ui/chip-group";
import { FieldMessage } from "@/shared/ui/field-message";
import { Section } from "@/shared/ui/section";
import { SwitchField } from "@/shared/ui/switch";

import { t } from "../translator";

const VISIBILITIES = ["private", "link", "public"] as const;

type FieldProps = { control: Control<z.input<typeof listSettingsSchema>, unknown, ListSettings> };

type Props = {
  title: string;
  submitLabel: string;
  initialSettings: ListSettings;
  /** Returns false if it saved nothing. */
  saveSettings: (settings: ListSettings) => boolean;
  onSaved: () => void;
};

function FlagField({
  control,
  name,
}: FieldProps & { name: "ranked" | "collaborative" }): ReactNode {
  const { value = false, onChange } = useController({ control, name }).field;
  return <SwitchField hint={t(`${name}_hint`)} label={t(name)} onChange={onChange} value={value} />;
}

function VisibilityField({ control }: FieldProps): ReactNode {
  const { value = "private", onChange } = useController({ control, name: "visibility" }).field;
  const options = VISIBILITIES.map((option) => ({
    value: option,
    label: t(`visibility_${option}`),
  }));
  return (
    <Section title={t("visibility")}>
      <ChipGroup label={t("visibility")} onChange={onChange} options={options} value={value} />
      <FieldMessage hint={t(`visibility_${value}_hint`)} />
    </Section>
  );
}

export function ListForm({
  title,
  submitLabel,
  initialSettings,
  saveSettings,
  onSaved,
}: Props): ReactNode {
  const [isSaved, setIsSaved] = useState(false);
  const { control, submitForm, isSubmitting, isDirty } = useSchemaForm({
    schema: listSettingsSchema,
    defaultValues: initialSettings,
    onSubmit: async (settings) => setIsSaved(saveSettings(settings)),
  });
  useDiscardGuard({ hasUnsavedInput: isDirty, isSaved, onSaved });

  return (
    <FormScreen
      footer={<Button isBusy={isSubmitting} label={submitLabel} onPress={submitForm} />}
      title={title}
    >
      <FormTextField
        control={control}
        label={t("title_label")}
        name="title"
        placeholder={t("title_placeholder")}
      />
      <FormTextField
        control={control}
        label={t("description_label")}
        multiline
        name="description"
        placeholder={t("description_placeholder")}
      />
      <FlagField control={control} name="ranked" />
      <FlagField control={control} name="collaborative" />
      <VisibilityField control={control} />
    </FormScreen>
  );
}
