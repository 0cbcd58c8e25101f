/** The localStorage entries that mobile/src/state writes, so that a test can skip sign-in. */

const formatRecord = (record) => JSON.stringify({ version: 1, ...record });

export function getLanguageEntries(language) {
  return { "kavli.language": formatRecord({ language }) };
}

export function getSessionEntries({ token, device, user }) {
  return {
    "kavli.device": formatRecord(device),
    "kavli.session": formatRecord({ token, deviceId: device.id, user })
  };
}
