import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { Request, Response } from "express";
import { LRUCache } from "lru-cache";
import { digest } from "../accounts/tokens";

const KEPT_MS = 1000;

interface Answer {
  json: Buffer;
  etag: string;
  gzipped?: Promise<Buffer>;
}

export function toAnswer(body: unknown): Answer {
  const json = JSON.stringify(body);
  return { json: Buffer.from(json), etag: `W/"${digest(json)}"` };
}

/** For what every phone asks alike: it is read, serialised and compressed once a second for all. */
export function sharedAnswer<Key extends string | number>(
  read: (key: Key) => Promise<unknown>,
): (key: Key) => Promise<Answer> {
  const kept = new LRUCache<Key, Answer>({
    max: 64,
    ttl: KEPT_MS,
    fetchMethod: (key) => read(key).then(toAnswer),
  });
  return (key) => kept.forceFetch(key);
}

export async function sendAnswer(request: Request, response: Response, answer: Answer): Promise<void> {
  response.set({ ETag: answer.etag, Vary: "Accept-Encoding" });
  // Express's own check fails whenever a client adds "Cache-Control: no-cache", as fetch does.
  if (request.headers["if-none-match"] === answer.etag) return void response.status(304).end();
  response.type("json");
  if (!request.acceptsEncodings("gzip")) return void response.send(answer.json);
  response.set("Content-Encoding", "gzip").send(await (answer.gzipped ??= promisify(gzip)(answer.json)));
}
