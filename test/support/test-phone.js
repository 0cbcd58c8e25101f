import { randomUUID } from "node:crypto";

import { createTrip, findDestinationStop } from "@kavli/rules/destinations";

import { getSampleTrip } from "../../dev/network/sample-trips.js";
import { createClock } from "../../mobile/src/rides/clock.js";
import { createRideEngine } from "../../mobile/src/rides/ride-engine.js";
import { createApiClient } from "../../mobile/src/services/create-api-client.js";
import { createMemoryStorage } from "./memory-storage.js";

/** A transport decides what happens to a request. `sendRequest` delivers it to the backend. */
export const TRANSPORTS = {
  online: (sendRequest) => sendRequest(),
  offline: () => Promise.reject(new Error("The request was dropped")),
  hanging: () => new Promise(() => {}),
  async losingResponses(sendRequest) {
    await Promise.allSettled([sendRequest()]);
    throw new Error("The response was dropped");
  }
};

/**
 * Runs the app's real ride engine for `rider` against `backend`. A test controls the returned
 * phone's `transport`, `clockErrorMs`, `rider` and `storage.faults`.
 */
export async function createTestPhone(backend, rider, overrides = {}) {
  const apiClient = createApiClient({
    baseURL: backend.url,
    getToken: () => phone.rider.token,
    getLanguage: () => "en",
    onUnauthorized() {
      phone.rider = { ...phone.rider, token: null };
    }
  });

  /** Starts the app again: only storage survives. */
  function restartApp() {
    const { storage } = phone;
    const bootTime = backend.clock.now();
    phone.engine = createRideEngine({
      userId: phone.rider.user.id,
      storage,
      clock: createClock({
        storage,
        getDeviceTime: () => backend.clock.now() + phone.clockErrorMs,
        getMonotonicTime: () => backend.clock.now() - bootTime
      }),
      apiClient: {
        request: (config) =>
          phone.transport((changes) => apiClient.request({ ...config, ...changes }))
      },
      getSession: () => ({ ...phone.rider, userId: phone.rider.user.id }),
      generateUuid: phone.generateUuid
    });
    return phone.engine.synchronize();
  }

  function startRide(tripName = "bus8Km") {
    const sampleTrip = getSampleTrip(backend.context, tripName);
    const boarding = backend.context.network.resolveValidator(sampleTrip.validatorCode);
    const trip = createTrip(boarding, findDestinationStop(boarding, sampleTrip));
    return phone.engine.startRide({ validator: boarding.validator, trip });
  }

  function reconnect() {
    phone.transport = TRANSPORTS.online;
    return phone.engine.synchronize();
  }

  const phone = {
    rider,
    storage: createMemoryStorage(),
    transport: TRANSPORTS.online,
    clockErrorMs: 0,
    generateUuid: randomUUID,
    ...overrides,
    restartApp,
    startRide,
    reconnect,
    getState: () => phone.engine.store.getState()
  };
  await restartApp();
  return phone;
}
