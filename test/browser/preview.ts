import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import express from "express";
import { findChromium } from "../../dev/chromium";
import { runExpo } from "../runExpo";

/** Builds the preview as a production web bundle, and serves it on loopback. */
export async function servePreview() {
  findChromium();
  const folder = await mkdtemp(join(tmpdir(), "bedroll-preview-"));
  await runExpo("dev", ["export", "--platform", "web", "--output-dir", folder]);
  const server = express().use(express.static(folder)).listen(0, "127.0.0.1");
  await once(server, "listening");

  async function close() {
    server.close().closeAllConnections();
    await rm(folder, { recursive: true });
  }
  return { url: `http://127.0.0.1:${server.address().port}`, close };
}

export async function setup(project) {
  const { url, close } = await servePreview();
  project.provide("previewUrl", url);
  return close;
}
