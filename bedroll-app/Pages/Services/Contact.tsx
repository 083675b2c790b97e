import { contactSchema } from "@bedroll/contract";
import { useEffect, type ReactNode } from "react";
import { Banner } from "../../Components/Banner";
import { Button } from "../../Components/Button";
import { Field } from "../../Components/Field";
import { PageFrame } from "../../Components/PageFrame";
import { Submit } from "../../Components/Submit";
import { TitleBar } from "../../Components/TitleBar";
import { Words } from "../../Components/Words";
import { useCheckedForm } from "../../hooks/useCheckedForm";
import { useFinish } from "../../hooks/useFinish";
import { useOnline } from "../../hooks/useFreshness";
import { useHandoff } from "../../hooks/useHandoff";
import { useAccount, usePorts } from "../../Providers/contexts";

export function Contact(): ReactNode {
  const { api, user, contactDraft } = useAccount();
  const { supportEmail } = usePorts().build;
  const online = useOnline();
  const handOff = useHandoff();
  const finish = useFinish();
  const form = useCheckedForm({
    schema: contactSchema,
    blank: contactDraft.getState(),
    async onSubmit(message): Promise<void> {
      await api.send("POST", "/contact", message);
      form.reset({ subject: "", message: "" });
      finish("Message sent. We'll reply by email.");
    },
  });

  // Kept on the phone, so that leaving the page loses nothing.
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => contactDraft.setState(values) }),
    [subscribe, contactDraft],
  );

  function sendByEmail(): void {
    const { subject, message } = form.getValues();
    handOff((handoff) => handoff.email(supportEmail, subject, message));
  }

  return (
    <PageFrame header={<TitleBar title="Contact us" />}>
      {!online && (
        <Banner
          icon="cloud-offline-outline"
          title="Offline"
          text="Your email app can hold the message until you have signal."
        />
      )}
      <Words tone="muted">We'll reply to {user.email}.</Words>
      <Field form={form} name="subject" label="Subject" next="message" />
      <Field form={form} name="message" label="Message" kind="message" />
      <Submit form={form} label="Send" />
      <Button
        label="Use my email app"
        icon="mail-outline"
        look={form.failure ? "secondary" : "quiet"}
        onPress={sendByEmail}
      />
    </PageFrame>
  );
}
