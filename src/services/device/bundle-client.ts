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
        const { data: body } = await axios.get<ArrayBuffer>(url, {
          // With "text", Android reports `loaded` as 0 for the whole download, and iOS decodes
          // each chunk separately, with a byte count that does not allow for a BOM.
          responseType: "arraybuffer",
          withCredentials: false,
          signal: controller.signal,
          onDownloadProgress({ loaded, total = 0 }) {
            if (Math.max(loaded, total) > maxBytes) controller.abort();
          },
        });
        // Progress events may count compressed bytes.
        if (body.byteLength > maxBytes) {
          throw new Error(`body length (${body.byteLength}) exceeds maxBytes (${maxBytes})`);
        }
        // TextDecoder removes a leading BOM, which JSON.parse would reject.
        return new TextDecoder().decode(body);
      } finally {
        clearTimeout(timeoutId);
      }
    },
  };
}
