import type { NewVehicle, Vehicle, VehicleChange } from "@bedroll/contract";
import { QueryObserver, queryOptions, type QueryClient } from "@tanstack/react-query";
import type { Cancel } from "../Ports/Clock";
import { refusedWith, type ApiClient } from "./client";

/** The account's vehicles, as the server has them. */
export class Garage {
  readonly query = queryOptions({
    queryKey: ["garage"],
    queryFn: () => this.api.get<Vehicle[]>("/vehicles"),
  });

  constructor(
    private readonly api: ApiClient,
    private readonly queries: QueryClient,
  ) {}

  /** Gives the cached garage before returning, then each new one. It also keeps the garage fresh. */
  watch(listener: (vehicles: Vehicle[]) => void): Cancel {
    const observer = new QueryObserver(this.queries, { ...this.query, notifyOnChangeProps: ["data"] });
    const tell = ({ data }: { data?: Vehicle[] }): void => data && listener(data);
    tell(observer.getCurrentResult());
    return observer.subscribe(tell);
  }

  find(id: string): Vehicle | undefined {
    return this.queries.getQueryData(this.query.queryKey)?.find((vehicle) => vehicle.id === id);
  }

  async add(fields: NewVehicle): Promise<Vehicle> {
    const added = await this.api.send<Vehicle>("POST", "/vehicles", fields);
    await this.edit((vehicles) => (this.find(added.id) ? vehicles : [...vehicles, added]));
    return added;
  }

  async change(id: string, change: VehicleChange): Promise<void> {
    await this.api.send("PATCH", `/vehicles/${id}`, change);
    await this.edit((vehicles) =>
      vehicles.map((vehicle) => (vehicle.id === id ? { ...vehicle, ...change } : vehicle)),
    );
  }

  async remove(id: string): Promise<void> {
    await this.api.send("DELETE", `/vehicles/${id}`).catch((error: unknown) => {
      if (!refusedWith(error, "not_found")) throw error;
    });
    await this.edit((vehicles) => vehicles.filter((vehicle) => vehicle.id !== id));
  }

  private async edit(change: (vehicles: Vehicle[]) => Vehicle[]): Promise<void> {
    const { queryKey } = this.query;
    // A list already on its way may predate this change, so it is asked for again.
    const wasFetching = this.queries.isFetching({ queryKey }) > 0;
    await this.queries.cancelQueries({ queryKey });
    const edited = this.queries.setQueryData(queryKey, (vehicles) => vehicles && change(vehicles));
    if (!edited) await this.queries.fetchQuery(this.query);
    else if (wasFetching) void this.queries.refetchQueries({ queryKey });
  }
}
