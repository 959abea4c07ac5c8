import axios from "axios";

import type { UsageRecord, UsageSink } from "@/services/usage-sink";

import { ignoreRejection } from "./ignore-rejection";
import { requestWithTimeout } from "./request-timeout";

const SEND_TIMEOUT_MS = 5000;

/** Posts each record as JSON, once. With a null `endpointUrl` the sink is off. */
export function createHttpUsageSink(endpointUrl: string | null): UsageSink {
  return {
    sendRecord(record) {
      if (endpointUrl !== null) ignoreRejection(postRecord(endpointUrl, record));
    },
  };
}

function postRecord(endpointUrl: string, record: UsageRecord): Promise<unknown> {
  return requestWithTimeout(SEND_TIMEOUT_MS, ({ signal }) =>
    // React Native stores and sends cookies by default, and a cookie would be a second identifier.
    axios.post(endpointUrl, record, { signal, withCredentials: false }),
  );
}
