import { View } from "react-native";

import { createMemoryFiles } from "../support/memory-files.js";

function FakeMapView(props) {
  return <View testID="map-view" {...props} />;
}

function FakeDateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}

/** Returns device services with in-memory storage and Jest mock functions. */
export function createFakeDevice(overrides) {
  const secrets = new Map();
  return {
    settings: { apiUrl: "https://api.kavli.example", supportEmail: "support@kavli.example" },
    secureStore: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => secrets.set(key, value),
      deleteItem: async (key) => secrets.delete(key)
    },
    files: createMemoryFiles(),
    push: {
      getPermission: jest.fn(async () => "unavailable"),
      getToken: jest.fn(async () => null),
      subscribe: jest.fn(() => () => {})
    },
    screen: {
      enableTicketMode: jest.fn(async () => {}),
      disableTicketMode: jest.fn(async () => {})
    },
    layoutDirection: { apply: jest.fn(async () => {}) },
    openSystemSettings: jest.fn(async () => {}),
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
    ...overrides
  };
}
