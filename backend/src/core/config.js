import path from "node:path";

import * as z from "zod";

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ""));
const requiredTextSchema = z.string().min(1);

const officeEnvironmentSchema = z.object({
  DATA_DIRECTORY: requiredTextSchema.transform((directory) => path.resolve(directory))
});

const serverEnvironmentSchema = officeEnvironmentSchema.extend({
  HOST: requiredTextSchema.default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: httpUrlSchema,
  TRUSTED_PROXIES: requiredTextSchema.default("loopback"),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  SECRET_KEY: z.string().min(32),
  SMS_URL: httpUrlSchema,
  SMS_USERNAME: requiredTextSchema,
  SMS_PASSWORD: requiredTextSchema,
  SMS_SENDER: requiredTextSchema,
  GATEWAY_URL: httpUrlSchema,
  GATEWAY_API_KEY: requiredTextSchema,
  SIRI_URL: httpUrlSchema,
  SIRI_KEY: requiredTextSchema,
  PUSH_URL: httpUrlSchema,
  PUSH_ACCESS_TOKEN: requiredTextSchema.optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email()
});

export class ConfigError extends Error {}

/** Throws a ConfigError that names every missing or invalid variable, and never its value. */
function parseEnvironment(schema, environment) {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path: [name], message }) => `  ${name}: ${name in values ? message : "missing"}`
  );
  throw new ConfigError(["Invalid settings (see .env.example):", ...problems].join("\n"));
}

export function loadOfficeConfig(environment) {
  return { dataDirectory: parseEnvironment(officeEnvironmentSchema, environment).DATA_DIRECTORY };
}

export function loadServerConfig(environment) {
  const values = parseEnvironment(serverEnvironmentSchema, environment);
  return {
    dataDirectory: values.DATA_DIRECTORY,
    host: values.HOST,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL,
    trustedProxies: values.TRUSTED_PROXIES,
    logLevel: values.LOG_LEVEL,
    secretKey: values.SECRET_KEY,
    sms: {
      url: values.SMS_URL,
      username: values.SMS_USERNAME,
      password: values.SMS_PASSWORD,
      sender: values.SMS_SENDER
    },
    gateway: { url: values.GATEWAY_URL, apiKey: values.GATEWAY_API_KEY },
    realtime: { url: values.SIRI_URL, key: values.SIRI_KEY },
    push: { url: values.PUSH_URL, accessToken: values.PUSH_ACCESS_TOKEN },
    mail: { url: values.SMTP_URL, from: values.MAIL_FROM }
  };
}
