import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout } from "node:timers/promises";

function run(entry, args, settings) {
  const child = spawn(process.execPath, ["--import", "tsx", entry, ...args], {
    env: { PATH: process.env.PATH, ...settings },
  });
  const program = { child, output: "", exitCode: once(child, "close").then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (program.output += chunk));
  return program;
}

/** What `npm run content` runs. */
export async function runContent(DATABASE_URL, ...args) {
  const program = run("bedroll-server/content/main.ts", args, { DATABASE_URL });
  return { code: await program.exitCode, output: program.output };
}

export const runServer = (settings) => run("bedroll-server/main.ts", [], settings);

/** What `npm run server` runs, once it is listening. */
export async function startServer(DATABASE_URL, SMTP_URL) {
  const mail = { SMTP_URL, MAIL_FROM: "hello@example.test", SUPPORT_EMAIL: "support@example.test" };
  const server = runServer({ DATABASE_URL, PORT: "0", TRUST_PROXY: "on", ...mail });
  while (!server.output.includes("listening")) {
    if (server.child.exitCode !== null) throw new Error(server.output);
    await setTimeout(25);
  }
  server.url = `http://127.0.0.1:${server.output.match(/"port":(\d+)/)[1]}`;
  server.stop = () => (server.child.kill("SIGTERM"), server.exitCode);
  return server;
}
