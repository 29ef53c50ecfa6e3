import type { MovieSummary } from "@draftinee/contract/movies";
import { reviewContentSchema, type ReviewContent } from "@draftinee/contract/reviews";
import { MAX_REVIEW_LENGTH } from "@draftinee/domain/social";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { MovieRow } from "@/features/movies/movie-row";
import { FormScreen } from "@/shared/forms/form-screen";
import { FormTextField } from "@/shared/forms/form-text-field";
import { useDiscardGuard } from "@/shared/forms/use-discard-guard";
import { useSchemaForm } from "@/shared/forms/use-schema-form";
import { Button } from "@/shared/ui/button";

import { ReviewOptions } from "./review-options";
import { t } from "./translator";

type ContentSchema = z.ZodType<ReviewContent, z.input<typeof reviewContentSchema>>;

type Props = {
  title: string;
  submitLabel: string;
  movie: MovieSummary | undefined;
  /** Omitted for a new review. */
  savedContent?: ReviewContent;
  saveContent: (content: ReviewContent) => Promise<unknown>;
  onSaved: () => void;
};

const EMPTY_CONTENT: ReviewContent = { body: "", spoiler: false, replyPolicy: "everyone" };

/** Also accepts the saved body, which in an imported review can be over the length limit. */
function createSchema(savedContent: ReviewContent | undefined): ContentSchema {
  if (!savedContent) return reviewContentSchema;
  const body = reviewContentSchema.shape.body.or(z.literal(savedContent.body));
  return reviewContentSchema.extend({ body });
}

export function ReviewForm(props: Props): ReactNode {
  const { title, submitLabel, movie, savedContent, saveContent, onSaved } = props;
  const initialContent = savedContent ?? EMPTY_CONTENT;
  const { control, setValue, submitForm, isSubmitting, isDirty, isSaved } = useSchemaForm({
    schema: createSchema(savedContent),
    defaultValues: initialContent,
    onSubmit: saveContent,
  });
  const content = { ...initialContent, ...useWatch({ control }) };
  useDiscardGuard({ hasUnsavedInput: isDirty, isSaved, onSaved });

  return (
    <FormScreen
      footer={<Button isBusy={isSubmitting} label={submitLabel} onPress={submitForm} />}
      title={title}
    >
      {movie && <MovieRow movie={movie} onPress={undefined} trailing={null} />}
      <FormTextField
        autoFocus={!initialContent.body}
        control={control}
        hint={t("character_count", { length: content.body.length, maxLength: MAX_REVIEW_LENGTH })}
        label={t("body_label")}
        multiline
        name="body"
        placeholder={t("body_placeholder")}
      />
      <ReviewOptions
        onChange={({ spoiler, replyPolicy }) => {
          setValue("spoiler", spoiler, { shouldDirty: true });
          setValue("replyPolicy", replyPolicy, { shouldDirty: true });
        }}
        value={content}
      />
    </FormScreen>
  );
}
