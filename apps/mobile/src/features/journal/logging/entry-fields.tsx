import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";

import { ReviewOptions } from "@/features/reviews/review-options";
import { FormTextField } from "@/shared/forms/form-text-field";
import { formatIsoDate } from "@/shared/i18n/format";
import { DateField } from "@/shared/ui/date-field";
import { renderSheetInput } from "@/shared/ui/sheet";
import { SwitchField } from "@/shared/ui/switch";

import type { ViewerState } from "../edits/apply-edits";
import { t } from "../translator";
import type { EntryFormControl } from "./entry-form";
import { getEntryPresets } from "./entry-presets";
import { RatingInput } from "./rating-input";

type Props = { control: EntryFormControl };

export function ViewingFields({
  control,
  viewerState,
}: Props & { viewerState?: ViewerState }): ReactNode {
  const rating = useController({ control, name: "rating" });
  const watchedOn = useController({ control, name: "watchedOn" });
  const rewatch = useController({ control, name: "rewatch" });
  const presets = getEntryPresets(watchedOn.field.value, viewerState);

  function changeDate(date: Date): void {
    watchedOn.field.onChange(formatIsoDate(date));
    // A picker has no blur event, so a choice is validated at once.
    watchedOn.field.onBlur();
  }

  return (
    <>
      <RatingInput onChange={rating.field.onChange} value={rating.field.value ?? presets.rating} />
      <DateField
        error={watchedOn.fieldState.error?.message}
        label={t("watch_date")}
        mode="date"
        onChange={changeDate}
        value={parseISO(watchedOn.field.value)}
      />
      <SwitchField
        label={t("rewatch")}
        onChange={rewatch.field.onChange}
        value={rewatch.field.value ?? presets.rewatch}
      />
    </>
  );
}

export function ReviewFields({ control }: Props): ReactNode {
  const { onChange } = useController({ control, name: "review" }).field;
  const review = useWatch({ control, name: "review" });
  return (
    <>
      <FormTextField
        control={control}
        label={t("review")}
        multiline
        name="review.body"
        placeholder={t("review_placeholder")}
        render={renderSheetInput}
      />
      {review.body !== "" && (
        <ReviewOptions onChange={(options) => onChange({ ...review, ...options })} value={review} />
      )}
    </>
  );
}
