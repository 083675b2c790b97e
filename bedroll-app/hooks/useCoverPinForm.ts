import type { FieldValues } from "react-hook-form";
import type { Form } from "../Components/Field";
import { failedWith } from "../Cover/CoverError";
import { describeLockout } from "../helper/linkAdvice";
import { useCheckedForm, type FormPlan } from "./useCheckedForm";
import { useLockoutSeconds } from "./useCoverRecord";

/** A form that offers a cover a PIN. While the cover is locked, its failure is a countdown. */
export function useCoverPinForm<Values extends FieldValues>(
  serial: string,
  plan: FormPlan<Values>,
): Form<Values> & { lockedOut: boolean } {
  const seconds = useLockoutSeconds(serial);
  const form = useCheckedForm({
    ...plan,
    onSubmit: (values) =>
      plan.onSubmit(values).catch((error: unknown) => {
        if (!failedWith(error, "locked")) throw error;
      }),
  });
  const lockedOut = seconds > 0;
  return {
    ...form,
    lockedOut,
    failure: lockedOut ? `Too many wrong PINs. ${describeLockout(seconds)}` : form.failure,
  };
}
