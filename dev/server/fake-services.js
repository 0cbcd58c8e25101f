import { randomBytes } from "node:crypto";

import { startFakeGateway } from "../fakes/gateway.js";
import { startFakeMail } from "../fakes/mail.js";
import { startFakePush } from "../fakes/push.js";
import { startFakeRealtime } from "../fakes/realtime.js";
import { startFakeSms } from "../fakes/sms.js";

const generateSecret = () => randomBytes(16).toString("hex");

/**
 * Starts every fake outside service and returns { fakes, environment, close }. `environment` holds
 * the settings that point the production adapters at them. With `lanHost`, the gateway's card page
 * is served on that address.
 */
export async function startFakeServices({ clock, dataDirectory, lanHost }) {
  const smsAccount = { username: "kavli", password: generateSecret() };
  const gatewayApiKey = generateSecret();
  const siriKey = generateSecret();
  const fakes = {
    sms: await startFakeSms(smsAccount),
    gateway: await startFakeGateway({ apiKey: gatewayApiKey, clock, dataDirectory, lanHost }),
    realtime: await startFakeRealtime({ key: siriKey, clock, dataDirectory }),
    push: await startFakePush(),
    mail: await startFakeMail()
  };
  const environment = {
    SMS_URL: fakes.sms.url,
    SMS_USERNAME: smsAccount.username,
    SMS_PASSWORD: smsAccount.password,
    SMS_SENDER: "Kavli",
    GATEWAY_URL: fakes.gateway.url,
    GATEWAY_API_KEY: gatewayApiKey,
    SIRI_URL: fakes.realtime.url,
    SIRI_KEY: siriKey,
    PUSH_URL: fakes.push.url,
    SMTP_URL: fakes.mail.url,
    MAIL_FROM: "no-reply@kavli.example"
  };
  const close = () => Promise.all(Object.values(fakes).map((fake) => fake.close()));
  return { fakes, environment, close };
}
