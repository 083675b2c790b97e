import { DEALERS_MAX } from "@bedroll/contract";
import { Router } from "express";
import Joi from "joi";
import { checked } from "../Refusal";
import type { Services } from "../services";
import { searchText } from "./params";

const dealerQuery = Joi.object<{ q: string }>({ q: searchText }).unknown();

export function directoryRoutes({ stores: { directory } }: Services): Router {
  return Router()
    .get("/content-links", async (_request, response) => {
      response.json(await directory.links());
    })

    .get("/dealers", async (request, response) => {
      response.json(await directory.dealers(checked(dealerQuery, request.query).q, DEALERS_MAX));
    });
}
