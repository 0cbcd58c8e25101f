// PLACEHOLDER: the owner replaces this file.
export function registerNetworkCommands() {}
