import compression from "compression";
import express, { type Express, type Request, type Response } from "express";
import helmet from "helmet";
import { pinoHttp } from "pino-http";
import { createLimits } from "./accounts/limits";
import { notFound } from "./Refusal";
import { accountRoutes } from "./routes/account";
import { answerErrors } from "./routes/answerErrors";
import { authenticate } from "./routes/authenticate";
import { directoryRoutes } from "./routes/directory";
import { newsRoutes } from "./routes/news";
import { pushRoutes } from "./routes/push";
import { signInRoutes } from "./routes/signIn";
import { vehicleRoutes } from "./routes/vehicles";
import type { Services } from "./services";

// Headers, queries and bodies stay out of the log, since any of them can hold a secret.
const serializers = {
  req: ({ method, originalUrl }: Request) => ({ method, path: originalUrl.split("?", 1)[0] }),
  res: ({ statusCode }: Response) => ({ statusCode }),
};

export function createApp(services: Services, trustProxy: number | string): Express {
  const limits = createLimits(services.stores);
  return express()
    .set("trust proxy", trustProxy)
    .disable("x-powered-by")
    .use(pinoHttp({ logger: services.log, serializers, wrapSerializers: false }))
    .use(helmet(), compression(), express.json({ limit: "64kb" }))
    .get("/health", async (_request, response) => {
      await services.stores.ping();
      response.json({ ok: true });
    })
    .use("/auth", signInRoutes(services, limits))
    .use(authenticate(services))
    .use("/news", newsRoutes(services))
    .use("/vehicles", vehicleRoutes(services))
    .use(directoryRoutes(services), pushRoutes(services), accountRoutes(services, limits))
    .use(() => {
      throw notFound("route");
    })
    .use(answerErrors(services.log));
}
