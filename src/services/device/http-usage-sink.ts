import axios from "axios";

import type { UsageSink } from "@/services/usage-sink";

import { ignoreRejection } from "./ignore-rejection";

const SEND_TIMEOUT_MS = 5000;

/** Posts each record as JSON, once. With a null `endpointUrl` the sink is off. */
export function createHttpUsageSink(endpointUrl: string | null): UsageSink {
  return {
    sendRecord(record) {
      if (endpointUrl === null) return;
      ignoreRejection(axios.post(endpointUrl, record, { timeout: SEND_TIMEOUT_MS }));
    },
  };
}
