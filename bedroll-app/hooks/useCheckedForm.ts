import { joiResolver } from "@hookform/resolvers/joi";
import type Joi from "joi";
import { useForm, type DefaultValues, type FieldValues, type Path } from "react-hook-form";
import type { Form } from "../Components/Field";
import { PlainError } from "../helper/PlainError";
import { useExplain } from "./useExplain";

export interface FormPlan<Values extends FieldValues> {
  schema: Joi.ObjectSchema<Values>;
  blank: NoInfer<DefaultValues<Values>>;
  onSubmit(values: Values): Promise<unknown>;
  /** The field that each failure code belongs under. Any other is shown above the button. */
  blame?: Record<string, NoInfer<Path<Values>>>;
}

/** A form that checks its values, submits once at a time, and keeps what was typed when that fails. */
export function useCheckedForm<Values extends FieldValues>(plan: FormPlan<Values>): Form<Values> {
  const explain = useExplain();
  const form = useForm<Values>({ resolver: joiResolver(plan.schema), defaultValues: plan.blank });
  const { isSubmitting, errors } = form.formState;

  const submit = form.handleSubmit(async (values) => {
    try {
      await plan.onSubmit(values);
    } catch (error) {
      const field = error instanceof PlainError && plan.blame?.[error.code];
      form.setError(field || "root", { message: explain(error) });
    }
  });
  return {
    ...form,
    submit: () => void (isSubmitting || submit()),
    busy: isSubmitting,
    failure: errors.root?.message,
  };
}
