import type { CeremonyTemplate, PoolSetup } from "@draftinee/contract/pool-setup";
import { isFuture } from "date-fns/isFuture";
import { useState, type ReactNode } from "react";
import { useFormState, type UseFormReturn } from "react-hook-form";

import { formatOrdinal } from "@/shared/i18n/format";
import { ChipGroup } from "@/shared/ui/chip-group";
import { useConfirmation } from "@/shared/ui/confirmation";
import { Section } from "@/shared/ui/section";

import { t } from "../translator";

/** With no template, the pool starts with no category. */
export function applyTemplate(
  { name, lockAt }: Omit<PoolSetup, "categories">,
  template: CeremonyTemplate | undefined,
): PoolSetup {
  const { startsAt, categories = [] } = template ?? {};
  return { name, lockAt: startsAt && isFuture(startsAt) ? startsAt : lockAt, categories };
}

type Props = { form: UseFormReturn<PoolSetup>; templates: CeremonyTemplate[] };

export function TemplateField({ form, templates }: Props): ReactNode {
  const confirmAction = useConfirmation();
  const { dirtyFields } = useFormState({ control: form.control });
  const [selectedIndex, setSelectedIndex] = useState(0);
  const labels = [
    ...templates.map(({ ceremony }) => t("template_name", { ceremony: formatOrdinal(ceremony) })),
    t("own_categories"),
  ];

  async function selectTemplate(index: number): Promise<void> {
    const confirmation = {
      title: t("replace_title"),
      message: t("replace_message"),
      confirmLabel: t("replace_confirm"),
    };
    if (dirtyFields.categories && !(await confirmAction(confirmation))) return;
    setSelectedIndex(index);
    // The template becomes the form's baseline, while a typed name stays an unsaved change.
    const { name, lockAt } = form.getValues();
    form.reset(applyTemplate({ name: t("default_name"), lockAt }, templates[index]));
    form.setValue("name", name, { shouldDirty: true });
  }

  return (
    <Section title={t("start_from")}>
      <ChipGroup
        label={t("start_from")}
        onChange={(index) => void selectTemplate(index)}
        options={labels.map((label, index) => ({ value: index, label }))}
        value={selectedIndex}
      />
    </Section>
  );
}
