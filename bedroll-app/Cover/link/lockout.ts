import type { Clock } from "../../Ports/Clock";
import type { CoverStores } from "../../Storage/coverStores";
import { CoverError, failedWith } from "../CoverError";

/** Runs a step that offers a PIN, unless the cover has said to wait. The wait survives a restart. */
export async function unlessLockedOut<T>(
  { lockouts }: CoverStores,
  clock: Clock,
  serial: string,
  offerPin: () => Promise<T>,
): Promise<T> {
  const { from, until } = lockouts.get(serial);
  if (clock.now() >= from && clock.now() < until)
    throw new CoverError("locked", (until - clock.now()) / 1000);
  try {
    return await offerPin();
  } catch (error) {
    if (failedWith(error, "locked")) {
      lockouts.update(serial, { from: clock.now(), until: clock.now() + error.retryInSec * 1000 });
    }
    throw error;
  }
}
