import { TRANSPORTS } from "../support/test-phone.js";

/** Returns a transport that drops, repeats and delays requests at random, and counts each fault. */
export function createFaultyNetwork(random) {
  const delayedRequests = [];
  const faultCounts = { none: 0, dropRequest: 0, dropResponse: 0, repeat: 0, delay: 0 };

  const transportsByFault = {
    none: TRANSPORTS.online,
    dropRequest: TRANSPORTS.offline,
    dropResponse: TRANSPORTS.losingResponses,
    repeat: (sendRequest) => Promise.allSettled([sendRequest()]).then(() => sendRequest()),
    // The phone sees a timeout, and the request reaches the server after later ones.
    delay(sendRequest) {
      delayedRequests.push(sendRequest);
      return TRANSPORTS.offline();
    }
  };

  function transport(sendRequest) {
    const fault = random.drawItem(Object.keys(faultCounts));
    faultCounts[fault] += 1;
    return transportsByFault[fault](sendRequest);
  }

  async function deliverDelayedRequest() {
    if (delayedRequests.length === 0) return;
    const [sendRequest] = delayedRequests.splice(random.drawInteger(delayedRequests.length), 1);
    await Promise.allSettled([sendRequest()]);
  }

  async function deliverAllDelayedRequests() {
    while (delayedRequests.length > 0) await deliverDelayedRequest();
  }

  return { transport, faultCounts, deliverDelayedRequest, deliverAllDelayedRequests };
}
