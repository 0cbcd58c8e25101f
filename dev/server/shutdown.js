const PARENT_POLL_INTERVAL_MS = 100;

// The listeners stay, because Ctrl-C can arrive twice: from the terminal, and forwarded by npm.
export function waitForShutdownSignal() {
  return new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, resolve);
  });
}

/** npm forwards SIGTERM to the shell that runs a script, and dash exits without passing it on. */
export function terminateOnParentExit() {
  const parentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentPid) process.kill(process.pid, "SIGTERM");
  }, PARENT_POLL_INTERVAL_MS).unref();
}
