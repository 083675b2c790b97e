import { DEALERS_MAX } from "@bedroll/contract";
import { Router } from "express";
import Joi from "joi";
import { checked } from "../Refusal";
import type { Services } from "../services";
import { searchText } from "./params";
import { sendAnswer, sharedAnswer } from "./sharedAnswers";

const dealerQuery = Joi.object<{ q: string }>({ q: searchText }).unknown();

export function directoryRoutes({ stores: { directory } }: Services): Router {
  const links = sharedAnswer(() => directory.links());
  const firstDealers = sharedAnswer(() => directory.dealers("", DEALERS_MAX));

  return Router()
    .get("/content-links", async (request, response) => sendAnswer(request, response, await links("all")))

    .get("/dealers", async (request, response) => {
      const { q } = checked(dealerQuery, request.query);
      if (q) response.json(await directory.dealers(q, DEALERS_MAX));
      else await sendAnswer(request, response, await firstDealers("all"));
    });
}
