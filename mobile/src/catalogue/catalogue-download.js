import { manifestSchema } from "@kavli/rules/catalogue-manifest";

import { listMissingParts, writePartFile } from "./catalogue-files.js";

// Android allows five requests to a host at once. The rest stay free for rides.
const CONCURRENT_DOWNLOAD_COUNT = 3;

export async function fetchManifest(apiClient) {
  const { data } = await apiClient.get("/catalogue");
  return manifestSchema.parse(data);
}

/** Stores the parts of `manifest` that the phone lacks. Those stored before a failure are kept. */
export async function downloadMissingParts({ files, apiClient }, manifest) {
  const queue = await listMissingParts(files, manifest);

  async function drainQueue() {
    while (queue.length > 0) {
      const part = queue.shift();
      const path = `/catalogue/${part.name}/${part.checksum}`;
      const { data: text } = await apiClient.get(path, { responseType: "text" });
      await writePartFile(files, part, text);
    }
  }

  // allSettled, so that no download is still writing when the next refresh starts.
  const results = await Promise.allSettled(
    Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, drainQueue)
  );
  const failure = results.find((result) => result.status === "rejected");
  if (failure) throw failure.reason;
}
