import type { ReactNode } from "react";
import { Banner } from "./Banner";
import { Button, type ButtonProps } from "./Button";
import type { Form } from "./Field";

interface Props extends Omit<ButtonProps, "onPress" | "busy"> {
  form: Pick<Form<object>, "submit" | "busy" | "failure">;
}

/** A form's button, under whatever stopped its last try. */
export function Submit({ form, ...button }: Props): ReactNode {
  return (
    <>
      {form.failure !== undefined && <Banner icon="alert-circle-outline" text={form.failure} />}
      <Button {...button} busy={form.busy} onPress={form.submit} />
    </>
  );
}
