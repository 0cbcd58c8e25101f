export const CONNECTION_STATES = ["online", "offline", "hanging"];

/**
 * Simulates the phone's connection in front of the request `handler`. "offline" resets each
 * connection, and "hanging" accepts requests and never answers them.
 */
export function createConnectionSwitch(handler) {
  const hangingSockets = new Set();
  let state = "online";

  return {
    handleRequest(request, response) {
      if (state === "online") handler(request, response);
      else if (state === "hanging") hangingSockets.add(request.socket);
      else request.socket.destroy();
    },
    getState: () => state,
    setState(nextState) {
      if (!CONNECTION_STATES.includes(nextState)) {
        throw new Error(`state must be one of ${CONNECTION_STATES.join(", ")}, got ${nextState}`);
      }
      state = nextState;
      for (const socket of hangingSockets) socket.destroy();
      hangingSockets.clear();
    }
  };
}
