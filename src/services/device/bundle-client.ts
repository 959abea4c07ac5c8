import axios from "axios";

import type { BundleClient } from "@/services/services";

import { requestWithTimeout } from "./request-timeout";

interface DownloadLimits {
  timeoutMs: number;
  maxBytes: number;
}

export function createBundleClient({ timeoutMs, maxBytes }: DownloadLimits): BundleClient {
  return {
    async downloadBundle(url) {
      const { data: body } = await requestWithTimeout(timeoutMs, (controller) =>
        axios.get<ArrayBuffer>(url, {
          // With "text", Android reports a constant `loaded` for the whole download, and iOS
          // decodes each chunk separately.
          responseType: "arraybuffer",
          withCredentials: false,
          signal: controller.signal,
          // The XHR adapter, which a phone uses, ignores `maxContentLength`.
          onDownloadProgress({ loaded, total = 0 }) {
            if (Math.max(loaded, total) > maxBytes) controller.abort();
          },
        }),
      );
      // Progress events may count compressed bytes.
      if (body.byteLength > maxBytes) {
        throw new Error(`body length (${body.byteLength}) exceeds maxBytes (${maxBytes})`);
      }
      // TextDecoder removes a leading BOM, which JSON.parse would reject.
      return new TextDecoder().decode(body);
    },
  };
}
