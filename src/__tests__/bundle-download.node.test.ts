/**
 * Under jsdom, axios resolves to the same build and XHR adapter as on a phone.
 * @jest-environment jsdom
 */
import type { ServerResponse } from "node:http";
import { TextDecoder } from "node:util";
import { gzipSync } from "node:zlib";
import { createStore } from "zustand";

import { createContentIndex } from "@/features/content/lib/content-index";
import { refreshContent } from "@/features/content/usecases/refresh-content";
import { createBundleClient } from "@/services/device/bundle-client";
import {
  buildDeeplyNestedText,
  buildUpdate,
  serializeBundle,
  SHIPPED_VERSION,
  UPDATE_VERSION,
} from "@dev/factories/bundle-update";
import { buildBundle, buildRoute } from "@dev/factories/content";
import { createFakeServices } from "@dev/fakes/create-fake-services";

import { createDeferred } from "./support/deferred";
import { startServer, stopServers } from "./support/loopback-server";

type Responder = (response: ServerResponse) => void;

const MAX_BYTES = 500_000;
const SHORT_TIMEOUT_MS = 200;
// Longer than Jest's own timeout, so that it can never be what ends a download.
const LONG_TIMEOUT_MS = 3_600_000;
const UPDATE_TEXT = serializeBundle(buildUpdate());
const UNCHANGED = { version: SHIPPED_VERSION, fileCount: 0 };

function sendBody(body: string | Buffer, status = 200, headers = {}): Responder {
  return (response) => response.writeHead(status, headers).end(body);
}

function sendUpdate(overrides: Parameters<typeof buildUpdate>[0]): Responder {
  return sendBody(serializeBundle(buildUpdate(overrides)));
}

function sendCompressed(text: string): Responder {
  return sendBody(gzipSync(text), 200, { "Content-Encoding": "gzip" });
}

function trickleBody(response: ServerResponse) {
  const intervalId = setInterval(() => response.write(" "), SHORT_TIMEOUT_MS / 20);
  response.on("close", () => clearInterval(intervalId));
}

function dropConnection(response: ServerResponse) {
  response.writeHead(200, { "Content-Length": 1000 }).write("{", () => response.destroy());
}

function serveResponse(respond: Responder) {
  return startServer((_request, response) => respond(response));
}

async function refreshFrom(url: string, timeoutMs = LONG_TIMEOUT_MS) {
  const bundleClient = createBundleClient({ timeoutMs, maxBytes: MAX_BYTES });
  const services = { ...createFakeServices(buildBundle()), bundleClient };
  const contentStore = createStore(() => createContentIndex(buildBundle()));

  const outcome = await refreshContent(services, contentStore, url).catch(String);

  const { version } = contentStore.getState().bundle;
  return { outcome, version, fileCount: services.fileStorage.files.size };
}

beforeAll(() => {
  // Expo provides TextDecoder on a phone. jsdom lacks it, and logs every network error.
  Object.assign(globalThis, { TextDecoder });
  jest.spyOn(console, "error").mockImplementation();
});

afterEach(stopServers);

describe("a valid download", () => {
  it.each([
    ["as plain UTF-8", sendBody(UPDATE_TEXT)],
    ["after a BOM", sendBody(`\uFEFF${UPDATE_TEXT}`)],
    ["compressed", sendCompressed(UPDATE_TEXT)],
    [
      "with a wrong charset header",
      sendBody(UPDATE_TEXT, 200, { "Content-Type": "text/plain; charset=iso-8859-1" }),
    ],
  ])("is stored and used when it is served %s", async (_description, respond) => {
    const result = await refreshFrom(await serveResponse(respond));

    expect(result).toEqual({ outcome: "updated", version: UPDATE_VERSION, fileCount: 1 });
  });
});

describe("the current bundle stays", () => {
  it.each([
    ["404", sendBody(UPDATE_TEXT, 404), "404"],
    ["500", sendBody(UPDATE_TEXT, 500), "500"],
    ["a Wi-Fi login page served with 200", sendBody("<html>Sign in</html>"), "not valid JSON"],
    ["an empty body", sendBody(""), "not valid JSON"],
    ["a truncated body", sendBody(UPDATE_TEXT.slice(0, -1)), "not valid JSON"],
    ["a wrong checksum", sendBody(UPDATE_TEXT.replace("4000", "4001")), "checksum"],
    ["a fare min above max", sendUpdate({ routes: [buildRoute({ fareMinKrw: 9000 })] }), "exceeds"],
    ["a dangling id", sendUpdate({ steps: [] }), "unknown id"],
    ["an older bundle", sendUpdate({ publishedAt: "2027-01-01" }), "not_newer"],
    ["a bundle dated in the future", sendUpdate({ publishedAt: "2072-01-10" }), "future_dated"],
    ["very deep nesting", sendBody(buildDeeplyNestedText()), "Error"],
    ["a body that inflates past the limit", sendCompressed(UPDATE_TEXT.padEnd(MAX_BYTES)), "Error"],
  ])("after %s", async (_description, respond, expectedOutcome) => {
    const result = await refreshFrom(await serveResponse(respond));

    expect(result).toEqual({ ...UNCHANGED, outcome: expect.stringContaining(expectedOutcome) });
  });

  it.each<[string, Responder]>([
    ["a server that never answers", () => undefined],
    ["a body that trickles without end", trickleBody],
  ])("after the timeout on %s", async (_description, respond) => {
    const result = await refreshFrom(await serveResponse(respond), SHORT_TIMEOUT_MS);

    expect(result).toEqual({ ...UNCHANGED, outcome: expect.stringContaining("CanceledError") });
  });

  it("after a connection that drops in the body", async () => {
    const result = await refreshFrom(await serveResponse(dropConnection), SHORT_TIMEOUT_MS);

    expect(result).toMatchObject(UNCHANGED);
  });

  it("after a refused connection", async () => {
    const url = await serveResponse(sendBody(UPDATE_TEXT));
    await stopServers();

    const result = await refreshFrom(url);

    expect(result).toEqual({ ...UNCHANGED, outcome: expect.stringContaining("Network Error") });
  });
});

describe("an oversized body", () => {
  it.each<[string, Responder]>([
    [
      "its declared length",
      (response) => response.writeHead(200, { "Content-Length": MAX_BYTES + 1 }).write("{"),
    ],
    ["the bytes received so far", (response) => response.write(" ".repeat(MAX_BYTES + 1))],
  ])("is disconnected before it ends, on %s", async (_description, startBody) => {
    const disconnection = createDeferred();
    const url = await serveResponse((response) => {
      response.on("close", disconnection.resolve);
      startBody(response);
    });

    const [result] = await Promise.all([refreshFrom(url), disconnection.promise]);

    expect(result).toEqual({ ...UNCHANGED, outcome: expect.stringContaining("CanceledError") });
  });
});
