import { once } from "node:events";
import { spawnExpo } from "../dev/expo";

/** Runs an Expo command to its end, and throws its output if it fails. */
export async function runExpo(cwd, args, env) {
  const expo = spawnExpo(args, { cwd, env: { NODE_ENV: "production", EXPO_NO_DOTENV: "1", ...env } });
  let output = "";
  for (const stream of [expo.stdout, expo.stderr]) stream.on("data", (chunk) => (output += chunk));
  const [code] = await once(expo, "close");
  if (code !== 0) throw new Error(output);
  return output;
}
