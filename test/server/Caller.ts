import { randomBytes, randomUUID } from "node:crypto";

export const PASSWORD = "tailgate-down-42";
export const VEHICLE = {
  name: "Ranch truck",
  serial: "BR-1",
  bleId: "AA:BB:CC:00:00:01",
  model: "Bedroll RT-65",
  hardware: "C2",
  firmware: "2.17",
  firmwareDate: "2026-09-14",
};

/** One client of the API. Each claims an address of its own, so that their rate limits stay apart. */
export class Caller {
  email = `${randomUUID()}@example.test`;
  address = `2001:db8:${randomBytes(2).toString("hex")}:${randomBytes(2).toString("hex")}::1`;

  constructor(url, token) {
    this.url = url;
    this.token = token;
  }

  static async signedUp(url) {
    const caller = new Caller(url);
    return Object.assign(caller, (await caller.signUp()).body);
  }

  signUp(password = PASSWORD) {
    return this.call("POST /auth/signup", { email: this.email, password });
  }

  logIn(password = PASSWORD, email = this.email) {
    return this.call("POST /auth/login", { email, password });
  }

  async secondPhone() {
    return new Caller(this.url, (await this.logIn()).body.token);
  }

  async call(route, body, headers) {
    const [method, path] = route.split(" ");
    const response = await fetch(this.url + path, {
      method,
      body: typeof body === "string" ? body : JSON.stringify(body),
      headers: {
        "content-type": "application/json",
        "x-forwarded-for": this.address,
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  async status(route, body) {
    return (await this.call(route, body)).status;
  }

  async get(path, query = {}) {
    return (await this.call(`GET ${path}?${new URLSearchParams(query)}`)).body;
  }
}

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

export const resetCodesIn = (inbox, email) =>
  inbox.mails.filter(({ to }) => to === email).map(({ text }) => text.match(/\d{8}/)[0]);
