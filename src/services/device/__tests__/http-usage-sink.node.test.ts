/**
 * Under jsdom, axios resolves to the same build and XHR adapter as on a phone.
 * @jest-environment jsdom
 */
import axios from "axios";
import type { ServerResponse } from "node:http";
import { json } from "node:stream/consumers";

import { startServer, stopServers } from "@/__tests__/support/loopback-server";
import { createHttpUsageSink } from "@/services/device/http-usage-sink";
import type { UsageRecord, UsageSink } from "@/services/usage-sink";

const FIRST_RECORD: UsageRecord = { name: "journey_started", routeId: "route", installId: "id" };
const SECOND_RECORD: UsageRecord = { ...FIRST_RECORD, name: "journey_completed" };

const post = jest.spyOn(axios, "post");

async function startEndpoint(respond: (response: ServerResponse) => void) {
  const receivedRecords: unknown[] = [];
  const url = await startServer(async (request, response) => {
    receivedRecords.push(await json(request));
    respond(response);
  });
  return { sink: createHttpUsageSink(url), receivedRecords };
}

/** `sendRecord` returns nothing to await, so this waits for the requests that it has made. */
async function sendAndWait(sink: UsageSink, record: UsageRecord) {
  sink.sendRecord(record);
  await Promise.allSettled(post.mock.results.map((result) => result.value));
}

// jsdom logs every network error.
beforeAll(() => jest.spyOn(console, "error").mockImplementation());
beforeEach(() => post.mockClear());
afterEach(stopServers);

it("makes no request without an endpoint", () => {
  createHttpUsageSink(null).sendRecord(FIRST_RECORD);

  expect(post).not.toHaveBeenCalled();
});

it("posts a record as JSON", async () => {
  const { sink, receivedRecords } = await startEndpoint((response) => response.end());

  await sendAndWait(sink, FIRST_RECORD);

  expect(receivedRecords).toEqual([FIRST_RECORD]);
});

it.each<[string, (response: ServerResponse) => void]>([
  ["status 500", (response) => response.writeHead(500).end()],
  ["a dropped connection", (response) => response.destroy()],
])("does not send a record again after %s", async (_description, respond) => {
  const { sink, receivedRecords } = await startEndpoint(respond);

  await sendAndWait(sink, FIRST_RECORD);
  await sendAndWait(sink, SECOND_RECORD);

  expect(receivedRecords).toEqual([FIRST_RECORD, SECOND_RECORD]);
});
