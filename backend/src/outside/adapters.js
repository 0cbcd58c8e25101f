import { createGatewayAdapter } from "./gateway.js";
import { createMailAdapter } from "./mail.js";
import { createPushAdapter } from "./push.js";
import { createRealtimeAdapter } from "./realtime.js";
import { createSmsAdapter } from "./sms.js";

export function createAdapters(config) {
  return {
    sms: createSmsAdapter(config.sms),
    gateway: createGatewayAdapter(config.gateway),
    realtime: createRealtimeAdapter(config.realtime),
    push: createPushAdapter(config.push),
    mail: createMailAdapter(config.mail)
  };
}
