import { signUpSchema } from "@bedroll/contract";
import type { ReactNode } from "react";
import { Field } from "../../Components/Field";
import { PageFrame } from "../../Components/PageFrame";
import { Submit } from "../../Components/Submit";
import { TitleBar } from "../../Components/TitleBar";
import { Words } from "../../Components/Words";
import { useCheckedForm } from "../../hooks/useCheckedForm";
import { useGate } from "../../Providers/contexts";
import type { PageProps } from "../routeParams";

export function SignUp({ route }: PageProps<"SignUp">): ReactNode {
  const gate = useGate();
  const form = useCheckedForm({
    schema: signUpSchema,
    blank: { email: route.params.email, password: "" },
    onSubmit: (credentials) => gate.signUp(credentials),
    blame: { email_taken: "email", common_password: "password" },
  });

  return (
    <PageFrame header={<TitleBar title="Sign up" />}>
      <Words tone="muted">Your account keeps your garage, so it's there on any phone you sign in to.</Words>
      <Field form={form} name="email" label="Email" kind="email" next="password" />
      <Field form={form} name="password" label="Password" kind="newPassword" />
      <Submit form={form} label="Create account" />
    </PageFrame>
  );
}
