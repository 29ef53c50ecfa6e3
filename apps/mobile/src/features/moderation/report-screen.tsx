import { reportContentSchema } from "@draftinee/contract/reports";
import { REPORT_REASONS } from "@draftinee/domain/reports";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";

import { useCreateReportMutation } from "@/shared/api/generated-api";
import { FormScreen } from "@/shared/forms/form-screen";
import { FormTextField } from "@/shared/forms/form-text-field";
import { useDiscardGuard } from "@/shared/forms/use-discard-guard";
import { useSchemaForm } from "@/shared/forms/use-schema-form";
import { useClientId } from "@/shared/hooks/use-client-id";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { Button } from "@/shared/ui/button";
import { ChipGroup } from "@/shared/ui/chip-group";
import { FieldMessage } from "@/shared/ui/field-message";
import { Text } from "@/shared/ui/text";
import { showToast } from "@/shared/ui/toast";

import { t } from "./translator";

function closeScreen(): void {
  showToast(t("sent"));
  navigateBack();
}

export function ReportScreen(): ReactNode {
  const { targetType, targetId } = useLocalSearchParams<{ targetType: string; targetId: string }>();
  const id = useClientId();
  const [createReport] = useCreateReportMutation();
  const { control, submitForm, isSubmitting, isSaved } = useSchemaForm({
    schema: reportContentSchema,
    defaultValues: { details: "" },
    onSubmit: (content) =>
      createReport({ body: { ...content, id, targetType, targetId } }).unwrap(),
  });
  const reason = useController({ control, name: "reason" });
  const details = useWatch({ control, name: "details" });
  useDiscardGuard({ hasUnsavedInput: Boolean(details), isSaved, onSaved: closeScreen });

  return (
    <FormScreen
      footer={<Button isBusy={isSubmitting} label={t("submit")} onPress={submitForm} />}
      title={t("title")}
    >
      <View>
        <Text role="heading" variant="title">
          {t("question")}
        </Text>
        <Text color="textSecondary">{t("explanation")}</Text>
      </View>
      <View>
        <ChipGroup
          label={t("question")}
          onChange={reason.field.onChange}
          options={REPORT_REASONS.map((value) => ({ value, label: t(value) }))}
          value={reason.field.value}
        />
        <FieldMessage error={reason.fieldState.error?.message} />
      </View>
      <FormTextField control={control} label={t("details_label")} multiline name="details" />
    </FormScreen>
  );
}
