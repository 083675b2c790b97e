import { newVehicleSchema, vehicleChangeSchema } from "@bedroll/contract";
import { Router } from "express";
import { checked, notFound, Refusal } from "../Refusal";
import type { Services } from "../services";
import { callerOf } from "./authenticate";
import { idOf } from "./params";

const GARAGE_MAX = 200;

export function vehicleRoutes({ stores: { vehicles } }: Services): Router {
  return Router()
    .param("id", idOf("vehicle"))

    .get("/", async (_request, response) => {
      response.json(await vehicles.list(callerOf(response).userId));
    })

    .post("/", async (request, response) => {
      const vehicle = checked(newVehicleSchema, request.body);
      const added = await vehicles.add(callerOf(response).userId, vehicle, GARAGE_MAX);
      if (!added) throw new Refusal(400, "garage_full", `A garage holds at most ${GARAGE_MAX} vehicles`);
      response.status(added.isNew ? 201 : 200).json(added.vehicle);
    })

    .patch("/:id", async (request, response) => {
      const change = checked(vehicleChangeSchema, request.body);
      change.lastSeenAt &&= new Date(change.lastSeenAt).toISOString();
      const vehicle = await vehicles.change(callerOf(response).userId, request.params.id, change);
      if (!vehicle) throw notFound("vehicle");
      response.json(vehicle);
    })

    .delete("/:id", async (request, response) => {
      if (!(await vehicles.remove(callerOf(response).userId, request.params.id))) throw notFound("vehicle");
      response.sendStatus(204);
    });
}
