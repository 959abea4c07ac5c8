import axios from "axios";

import type { UsageSink } from "@/services/usage-sink";

import { ignoreRejection } from "./ignore-rejection";

// React Native stores and sends cookies by default, and a cookie would be a second identifier.
const REQUEST_CONFIG = { timeout: 5000, withCredentials: false };

/** Posts each record as JSON, once. With a null `endpointUrl` the sink is off. */
export function createHttpUsageSink(endpointUrl: string | null): UsageSink {
  return {
    sendRecord(record) {
      if (endpointUrl === null) return;
      ignoreRejection(axios.post(endpointUrl, record, REQUEST_CONFIG));
    },
  };
}
