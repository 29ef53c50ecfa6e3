import { zodResolver } from "@hookform/resolvers/zod";
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";

import { isRefusal } from "@/shared/api/api-error";
import { useAction } from "@/shared/hooks/use-action";

type Options<Input extends FieldValues, Output> = {
  /** The contract's schema, so that the form and the server apply the same rules. */
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  onSubmit: (values: Output) => Promise<unknown>;
  /** The field under which the server's refusal shows. Without it, a toast shows the refusal. */
  refusalField?: FieldPath<NoInfer<Input>>;
};

type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
  submitForm: () => void;
  isSubmitting: boolean;
  isDirty: boolean;
  /** Whether the last submission passed validation and `onSubmit` resolved. */
  isSaved: boolean;
};

/** A form that validates on blur and on submit, and keeps its values after any failure. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  refusalField,
}: Options<Input, Output>): SchemaForm<Input, Output> {
  const form = useForm({ resolver: zodResolver(schema), defaultValues, mode: "onTouched" });
  // `form` keeps its identity when `form.formState` changes, so React Compiler would miss the change.
  const { isDirty, isSubmitSuccessful } = useFormState({ control: form.control });

  function showRefusal(error: unknown): void {
    if (!refusalField || !isRefusal(error)) throw error;
    form.setError(refusalField, { message: error.message });
  }

  const [submitForm, isSubmitting] = useAction(() =>
    form.handleSubmit((values) => onSubmit(values).catch(showRefusal))(),
  );
  return { ...form, submitForm, isSubmitting, isDirty, isSaved: isSubmitSuccessful };
}
