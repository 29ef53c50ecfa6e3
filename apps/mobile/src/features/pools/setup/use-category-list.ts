import {
  poolSetupSchema,
  type CategorySetup,
  type PoolSetup,
} from "@draftinee/contract/pool-setup";
import { parseCategories } from "@draftinee/domain/pool-text";
import { getPresetPoints, POINTS_PRESETS, type PointsPreset } from "@draftinee/domain/pools";
import { useState } from "react";
import { useFieldArray, useFormState, useWatch, type Control } from "react-hook-form";

import { joinDetails } from "@/shared/i18n/format";

export type CategoryList = {
  rows: { key: string; category: CategorySetup; error: string | undefined }[];
  /** The first error in any category, once the form has been submitted. */
  error: string | undefined;
  /** Undefined when the host has set points that match no preset. */
  preset: PointsPreset | undefined;
  pastedText: string;
  pastedCount: number;
  applyPreset: (preset: PointsPreset) => void;
  removeCategory: (index: number) => void;
  setPastedText: (text: string) => void;
  addPastedCategories: () => void;
};

/** The setup form's categories, with their points preset and the text that is yet to be added. */
export function useCategoryList(control: Control<PoolSetup>): CategoryList {
  const { fields, append, remove, replace } = useFieldArray({ control, name: "categories" });
  const categories = useWatch({ control, name: "categories" });
  const { isSubmitted } = useFormState({ control });
  const [chosenPreset, setChosenPreset] = useState<PointsPreset>("weighted");
  const [pastedText, setPastedText] = useState("");

  // Both presets match a pool with no major award, so the host's choice is tried first.
  const preset = [chosenPreset, ...POINTS_PRESETS].find((candidate) =>
    categories.every(({ name, points }) => points === getPresetPoints(candidate, name)),
  );
  const pastedCategories = parseCategories(pastedText).map((category) => ({
    ...category,
    points: getPresetPoints(preset ?? chosenPreset, category.name),
  }));
  // A collapsed category has no field under which to show its error.
  const issues = isSubmitted
    ? poolSetupSchema.shape.categories.safeParse(categories).error?.issues
    : undefined;
  const rows = fields.map((field, index) => ({
    key: field.id,
    category: categories[index] ?? field,
    error: issues?.find(({ path }) => path[0] === index)?.message,
  }));
  const invalidRow = rows.find((row) => row.error);

  return {
    rows,
    error: invalidRow
      ? joinDetails(invalidRow.category.name, invalidRow.error)
      : issues?.[0]?.message,
    preset,
    pastedText,
    pastedCount: pastedCategories.length,
    removeCategory: remove,
    setPastedText,
    applyPreset: (nextPreset) => {
      setChosenPreset(nextPreset);
      replace(
        categories.map((category) => ({
          ...category,
          points: getPresetPoints(nextPreset, category.name),
        })),
      );
    },
    addPastedCategories: () => {
      append(pastedCategories, { shouldFocus: false });
      setPastedText("");
    },
  };
}
