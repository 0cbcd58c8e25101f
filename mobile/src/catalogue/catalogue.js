import { readBoarding } from "@kavli/rules/catalogue-parts";
import { createStore } from "zustand/vanilla";

import { downloadMissingParts, fetchManifest } from "./catalogue-download.js";
import {
  deleteUnusedFiles,
  listMissingParts,
  readManifestFile,
  readPartFile,
  writeManifestFile
} from "./catalogue-files.js";

/**
 * Returns the phone's copy of the network. `store.status` is "ready" while a whole catalogue is
 * stored, also during an update. No method rejects: without a catalogue, a scan asks the server.
 */
export function createCatalogue({ files, apiClient }) {
  const store = createStore(() => ({ status: "missing" }));
  const getStatus = () => store.getState().status;
  let manifest = null;
  let loadPromise = null;
  let refreshPromise = null;
  let preloadPromise = Promise.resolve();
  // Maps a part's name to { checksum, content }.
  const preloadedParts = new Map();

  async function loadStoredManifest() {
    try {
      manifest = await readManifestFile(files);
      const isComplete = manifest && (await listMissingParts(files, manifest)).length === 0;
      if (isComplete) store.setState({ status: "ready" });
    } catch {
      // The failure may be temporary, so the next call reads again.
      loadPromise = null;
    }
  }

  function load() {
    loadPromise ??= loadStoredManifest();
    return loadPromise;
  }

  async function downloadAndSwitch() {
    await load();
    if (getStatus() === "missing") store.setState({ status: "downloading" });
    try {
      const nextManifest = await fetchManifest(apiClient);
      // A server that has no network yet must not erase the phone's copy.
      if (Object.keys(nextManifest.parts).length === 0) return false;
      await downloadMissingParts({ files, apiClient }, nextManifest);
      await writeManifestFile(files, nextManifest);
      manifest = nextManifest;
      store.setState({ status: "ready" });
      await deleteUnusedFiles(files, nextManifest);
      return true;
    } catch {
      return false;
    } finally {
      if (getStatus() === "downloading") store.setState({ status: "missing" });
      refreshPromise = null;
    }
  }

  /** Fetches what changed, and resolves to whether it succeeded. Concurrent calls share one run. */
  function refresh() {
    refreshPromise ??= downloadAndSwitch();
    return refreshPromise;
  }

  function readPart(part) {
    const preloadedPart = preloadedParts.get(part.name);
    const isPreloaded = preloadedPart && preloadedPart.checksum === part.checksum;
    return isPreloaded ? preloadedPart.content : readPartFile(files, part);
  }

  function markIncomplete() {
    if (getStatus() === "ready") store.setState({ status: "missing" });
  }

  async function readPartsIntoMemory() {
    await load();
    const manifestAtStart = manifest;
    if (!manifestAtStart) return;
    try {
      for (const [name, checksum] of Object.entries(manifestAtStart.parts)) {
        preloadedParts.set(name, { checksum, content: await readPart({ name, checksum }) });
      }
    } catch {
      if (manifest === manifestAtStart) markIncomplete();
    }
  }

  /**
   * Parses the stored parts into memory, one at a time, so that a scan waits for no file. Runs are
   * sequential, because overlapping ones would parse each part twice.
   */
  function preloadParts() {
    preloadPromise = preloadPromise.then(readPartsIntoMemory);
    return preloadPromise;
  }

  /** Resolves to the boarding of the six-digit `code` from local files, or to null. */
  async function findBoarding(code) {
    await load();
    const manifestAtStart = manifest;
    if (!manifestAtStart) return null;
    const readNamedPart = (name) => readPart({ name, checksum: manifestAtStart.parts[name] });
    try {
      return await readBoarding(code, manifestAtStart, readNamedPart);
    } catch {
      // A switch-over during the read deletes the files of the previous manifest.
      if (manifest !== manifestAtStart) return findBoarding(code);
      markIncomplete();
      return null;
    }
  }

  return { store, load, refresh, preloadParts, findBoarding };
}
