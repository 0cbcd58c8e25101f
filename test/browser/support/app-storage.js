/** The localStorage entries that the app's web build writes, so that a test can skip sign-in. */

export function getLanguageEntries(language) {
  return { "kavli.language": language };
}

export function getSessionEntries({ token, device, user }) {
  return { "kavli.session": JSON.stringify({ token, device, user }) };
}
