// First, so that it hears of a failure in any later import.
import { crashReports } from "./Native/crashReports";

import { registerRootComponent } from "expo";
import { createElement } from "react";
import { createPollingPush } from "./Api/pollingPush";
import { systemClock } from "./helper/systemClock";
import { backgroundJob } from "./Native/backgroundJob";
import { biometrics } from "./Native/biometrics";
import { createCoverLink } from "./Native/ble/coverLink";
import { build } from "./Native/build";
import { crypto } from "./Native/crypto";
import { feedback } from "./Native/feedback";
import { handoff } from "./Native/handoff";
import { keyValue } from "./Native/keyValue";
import { network } from "./Native/network";
import { notifier } from "./Native/notifier";
import { presence } from "./Native/presence";
import { createSecrets } from "./Native/secrets";
import { views } from "./Native/views";
import type { Ports } from "./Ports";
import { Root } from "./Root";

const phone: Omit<Ports, "push"> = {
  biometrics,
  build,
  clock: systemClock,
  coverLink: createCoverLink(systemClock),
  crashReports,
  crypto,
  feedback,
  handoff,
  keyValue,
  network,
  notifier,
  presence,
  secrets: createSecrets(keyValue),
  views,
};
const ports: Ports = { ...phone, push: createPollingPush(phone, backgroundJob) };

registerRootComponent(() => createElement(Root, { ports }));
