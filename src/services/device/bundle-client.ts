import axios from "axios";

import type { BundleClient } from "@/services/services";

interface DownloadLimits {
  timeoutMs: number;
  maxBytes: number;
}

// On a phone axios uses XHR, where `timeout` is an idle timeout on iOS and `maxContentLength` is
// ignored. An AbortController enforces both limits.
export function createBundleClient({ timeoutMs, maxBytes }: DownloadLimits): BundleClient {
  return {
    async downloadBundle(url) {
      const controller = new AbortController();
      const timeoutId = setTimeout(() => controller.abort(), timeoutMs);
      try {
        const response = await axios.get<string>(url, {
          responseType: "text",
          signal: controller.signal,
          onDownloadProgress({ loaded, total = 0 }) {
            if (Math.max(loaded, total) > maxBytes) controller.abort();
          },
        });
        return response.data;
      } finally {
        clearTimeout(timeoutId);
      }
    },
  };
}
