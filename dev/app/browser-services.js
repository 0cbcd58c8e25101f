import { createStore, del, get, keys, set } from "idb-keyval";

import { DateTimePicker } from "./date-time-picker.js";
import { MapView } from "./map-view.js";
import { settings } from "./settings.js";

const fileStore = createStore("kavli", "files");

/** The browser's stand-ins for the phone's device services. */
export const browserServices = {
  settings,
  secureStore: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    deleteItem: async (key) => localStorage.removeItem(key)
  },
  files: {
    readText: async (name) => (await get(name, fileStore)) ?? null,
    writeText: (name, text) => set(name, text, fileStore),
    deleteFile: (name) => del(name, fileStore),
    listFiles: () => keys(fileStore)
  },
  push: {
    getPermission: async () => "granted",
    // The fake push service accepts this token, and the dev desk lists what was sent to it.
    getToken: async () => "ExponentPushToken[browser]",
    subscribe: () => () => {}
  },
  screen: { enableTicketMode: async () => {}, disableTicketMode: async () => {} },
  layoutDirection: {
    // Sheets render outside the root view, so they take their direction from the document.
    async apply(direction) {
      document.documentElement.dir = direction;
    }
  },
  openSystemSettings: async () =>
    window.alert("Change this permission in the browser's site settings."),
  MapView,
  DateTimePicker
};
