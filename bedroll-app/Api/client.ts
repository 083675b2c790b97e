import type { ErrorBody } from "@bedroll/contract";
import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse } from "axios";
import { PlainError } from "../helper/PlainError";
import type { Ports } from "../Ports";

const TIMEOUT_MS = 10_000;
const SERVER_TROUBLE = "Bedroll's server is having trouble. Try again in a moment.";

/** A failed request. Unlike axios's error it holds no header or body, and its message is fit to show. */
export class ApiError extends PlainError {}

export const refusedWith = (error: unknown, code: string): boolean =>
  error instanceof ApiError && error.code === code;

export const isOffline = (error: unknown): boolean => refusedWith(error, "offline");

type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

export class ApiClient {
  constructor(
    private readonly ports: Pick<Ports, "build" | "clock">,
    private readonly token?: string,
    private readonly onRevoked?: () => void,
  ) {}

  async get<T>(url: string, params?: object): Promise<T> {
    return (await this.request<T>({ url, params })).data;
  }

  async send<T = void>(method: Method, url: string, data?: object): Promise<T> {
    return (await this.request<T>({ method, url, data })).data;
  }

  async request<T>(config: AxiosRequestConfig): Promise<AxiosResponse<T>> {
    // On iOS, axios's own timeout counts only silence, so a trickle could run on for ever.
    const deadline = new AbortController();
    const stopDeadline = this.ports.clock.after(TIMEOUT_MS, () => deadline.abort());
    const response = await axios
      .request<T>({
        ...config,
        baseURL: this.ports.build.apiUrl,
        headers: { ...config.headers, Authorization: this.token && `Bearer ${this.token}` },
        signal: deadline.signal,
        validateStatus: (status) => status >= 200 && status < 400,
      })
      .catch((error: AxiosError<Partial<ErrorBody> | null>) => this.explain(error))
      .finally(stopDeadline);
    // A proxy's web page must not be cached as if it were the garage.
    if (typeof response.data === "string" && response.data) throw new ApiError(SERVER_TROUBLE);
    return response;
  }

  private explain({ response }: AxiosError<Partial<ErrorBody> | null>): never {
    if (!response) throw new ApiError("Offline. Check your connection and try again.", "offline");
    if (response.status === 401) this.onRevoked?.();
    const { code, message = SERVER_TROUBLE } = response.data?.error ?? {};
    throw new ApiError(message, code);
  }
}
