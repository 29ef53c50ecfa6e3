import type { PoolSetup } from "@draftinee/contract/pool-setup";
import { POINTS_PRESETS } from "@draftinee/domain/pools";
import { Fragment, useState, type ReactNode } from "react";
import type { Control } from "react-hook-form";
import { StyleSheet } from "react-native";

import { joinDetails } from "@/shared/i18n/format";
import { Button } from "@/shared/ui/button";
import { ChipGroup } from "@/shared/ui/chip-group";
import { FieldMessage } from "@/shared/ui/field-message";
import { Icon } from "@/shared/ui/icon";
import { ListRow } from "@/shared/ui/list-row";
import { Section } from "@/shared/ui/section";
import { TextField } from "@/shared/ui/text-field";

import { t } from "../translator";
import { CategoryEditor } from "./category-editor";
import type { CategoryList } from "./use-category-list";

type Props = { control: Control<PoolSetup>; categoryList: CategoryList };

function CategoryRows({ control, categoryList }: Props): ReactNode {
  const [expandedKey, setExpandedKey] = useState<string>();
  return (
    <Section title={t("category_count", { count: categoryList.rows.length })}>
      {categoryList.rows.map(({ key, category, error }, index) => {
        const isExpanded = key === expandedKey;
        const summary = joinDetails(
          t("nominee_count", { count: category.nominees.length }),
          t("point_count", { count: category.points }),
        );
        return (
          <Fragment key={key}>
            <ListRow
              isSelected={isExpanded}
              onPress={() => setExpandedKey(isExpanded ? undefined : key)}
              subtitle={<FieldMessage error={error} hint={summary} />}
              title={category.name}
              trailing={
                <Icon color="textSecondary" name={isExpanded ? "check" : "edit"} size={18} />
              }
            />
            {isExpanded && (
              <CategoryEditor
                control={control}
                index={index}
                onRemove={() => categoryList.removeCategory(index)}
              />
            )}
          </Fragment>
        );
      })}
    </Section>
  );
}

export function CategoryFields({ control, categoryList }: Props): ReactNode {
  const { rows, preset, pastedText, pastedCount } = categoryList;
  return (
    <>
      <Section title={t("points")}>
        <ChipGroup
          label={t("points")}
          onChange={categoryList.applyPreset}
          options={POINTS_PRESETS.map((value) => ({ value, label: t(`preset_${value}`) }))}
          value={preset}
        />
        <FieldMessage hint={t(`preset_${preset ?? "custom"}_hint`)} />
      </Section>
      {rows.length > 0 && <CategoryRows categoryList={categoryList} control={control} />}
      <TextField
        autoCapitalize="words"
        autoCorrect={false}
        hint={t("paste_hint")}
        label={t("paste_label")}
        multiline
        onChangeText={categoryList.setPastedText}
        placeholder={t("paste_placeholder")}
        style={styles.pasteField}
        value={pastedText}
      />
      {pastedCount > 0 && (
        <Button
          isCompact
          label={t("add_categories", { count: pastedCount })}
          onPress={categoryList.addPastedCategories}
          variant="secondary"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pasteField: { maxHeight: 240, minHeight: 160 },
});
