import {
  PAST_LOCK_TIME_MESSAGE,
  poolSetupSchema,
  type CeremonyTemplate,
  type PoolSetup,
} from "@draftinee/contract/pool-setup";
import { space } from "@draftinee/design-tokens";
import { isFuture } from "date-fns/isFuture";
import type { ReactNode } from "react";

import { FormDateTimeField } from "@/shared/forms/form-date-time-field";
import { FormScreen } from "@/shared/forms/form-screen";
import { FormTextField } from "@/shared/forms/form-text-field";
import { useDiscardGuard } from "@/shared/forms/use-discard-guard";
import { useSchemaForm } from "@/shared/forms/use-schema-form";
import { Button } from "@/shared/ui/button";
import { FieldMessage } from "@/shared/ui/field-message";
import { Section } from "@/shared/ui/section";

import { t } from "../translator";
import { CategoryFields } from "./category-fields";
import { TemplateField } from "./template-field";
import { useCategoryList } from "./use-category-list";

const formSchema = poolSetupSchema.refine(({ lockAt }) => isFuture(lockAt), {
  path: ["lockAt"],
  error: PAST_LOCK_TIME_MESSAGE,
});

type Props = {
  title: string;
  submitLabel: string;
  initialSetup: PoolSetup;
  /** `initialSetup` is built from the first one. */
  templates?: CeremonyTemplate[];
  saveSetup: (setup: PoolSetup) => Promise<unknown>;
  onSaved: () => void;
};

export function PoolSetupForm(props: Props): ReactNode {
  const { title, submitLabel, initialSetup, templates = [], saveSetup, onSaved } = props;
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: initialSetup,
    onSubmit: saveSetup,
  });
  const { control, isDirty, isSaved } = form;
  const categoryList = useCategoryList(control);
  const hasUnsavedInput = isDirty || categoryList.pastedCount > 0;
  useDiscardGuard({ hasUnsavedInput, isSaved, onSaved });

  function submitSetup(): void {
    categoryList.addPastedCategories();
    form.submitForm();
  }

  const footer = (
    <>
      <FieldMessage error={categoryList.error} />
      <Button isBusy={form.isSubmitting} label={submitLabel} onPress={submitSetup} />
    </>
  );
  return (
    <FormScreen footer={footer} title={title}>
      <FormTextField autoCapitalize="words" control={control} label={t("name_label")} name="name" />
      {templates.length > 0 && <TemplateField form={form} templates={templates} />}
      <Section gap={space[2]} title={t("ballots_lock")}>
        <FormDateTimeField
          control={control}
          dateLabel={t("lock_date")}
          name="lockAt"
          timeLabel={t("lock_time")}
        />
      </Section>
      <CategoryFields categoryList={categoryList} control={control} />
    </FormScreen>
  );
}
