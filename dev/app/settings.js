/** Browser tests set KAVLI_API_URL, so that one export can run against many backends. */
export const settings = {
  apiUrl: globalThis.KAVLI_API_URL ?? process.env.EXPO_PUBLIC_API_URL,
  supportEmail: "support@kavli.example"
};
