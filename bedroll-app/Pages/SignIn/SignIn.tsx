import { signInSchema } from "@bedroll/contract";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Banner } from "../../Components/Banner";
import { Brand } from "../../Components/Brand";
import { Button } from "../../Components/Button";
import { Field } from "../../Components/Field";
import { PageFrame } from "../../Components/PageFrame";
import { Submit } from "../../Components/Submit";
import { useCheckedForm } from "../../hooks/useCheckedForm";
import { useGate } from "../../Providers/contexts";
import type { PageProps } from "../routeParams";

export function SignIn({ navigation }: PageProps<"SignIn">): ReactNode {
  const gate = useGate();
  const { reason } = useStore(gate.state);
  const form = useCheckedForm({
    schema: signInSchema,
    blank: { email: "", password: "" },
    onSubmit: (credentials) => gate.signIn(credentials),
  });
  const open = (route: "SignUp" | "ForgotPassword"): void =>
    navigation.navigate(route, { email: form.getValues("email") });

  return (
    <PageFrame layout="centered">
      <Brand title="Bedroll" text="Your truck bed cover, from your pocket" />
      {reason !== undefined && <Banner icon="information-circle-outline" text={reason} />}
      <Field form={form} name="email" label="Email" kind="email" next="password" />
      <Field form={form} name="password" label="Password" kind="password" />
      <Submit form={form} label="Sign in" />
      <Button label="Create account" look="secondary" onPress={() => open("SignUp")} />
      <Button label="Forgot password" look="quiet" onPress={() => open("ForgotPassword")} />
    </PageFrame>
  );
}
