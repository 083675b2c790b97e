import { pushTokenSchema } from "@bedroll/contract";
import { Router } from "express";
import { checked } from "../Refusal";
import type { Services } from "../services";
import { callerOf } from "./authenticate";

const MESSAGES_MAX = 10;

export function pushRoutes({ stores: { signIns, news }, now }: Services): Router {
  return Router()
    .put("/push-token", async (request, response) => {
      const { token } = checked(pushTokenSchema, request.body);
      await signIns.setPushToken(callerOf(response).tokenHash, token, now());
      response.sendStatus(204);
    })

    .delete("/push-token", async (_request, response) => {
      await signIns.setPushToken(callerOf(response).tokenHash, null, now());
      response.sendStatus(204);
    })

    .get("/push-messages", async (_request, response) => {
      const since = await signIns.pushSince(callerOf(response).tokenHash);
      response.json(since ? await news.wentLive(since, now(), MESSAGES_MAX) : []);
    });
}
