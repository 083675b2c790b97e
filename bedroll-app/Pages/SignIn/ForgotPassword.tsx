import { forgotSchema } from "@bedroll/contract";
import type { ReactNode } from "react";
import { Field } from "../../Components/Field";
import { PageFrame } from "../../Components/PageFrame";
import { Submit } from "../../Components/Submit";
import { TitleBar } from "../../Components/TitleBar";
import { Words } from "../../Components/Words";
import { useCheckedForm } from "../../hooks/useCheckedForm";
import { useGate } from "../../Providers/contexts";
import type { PageProps } from "../routeParams";

export function ForgotPassword({ route, navigation }: PageProps<"ForgotPassword">): ReactNode {
  const gate = useGate();
  const form = useCheckedForm({
    schema: forgotSchema,
    blank: route.params,
    async onSubmit({ email }) {
      await gate.askForResetCode(email);
      navigation.navigate("ResetPassword", { email });
    },
  });

  return (
    <PageFrame header={<TitleBar title="Forgot password" />}>
      <Words tone="muted">We'll email you a code for choosing a new one.</Words>
      <Field form={form} name="email" label="Email" kind="email" />
      <Submit form={form} label="Send code" />
    </PageFrame>
  );
}
