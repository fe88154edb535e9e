/** Runs in the page. Counts storage writes, and pauses the page after write `pauseAtWrite`. */
function instrumentWrites(pauseAtWrite) {
  window.writeCount = 0;
  function wrapMethod(prototype, name, isWrite = () => true) {
    const original = prototype[name];
    prototype[name] = function (...args) {
      const result = original.apply(this, args);
      if (isWrite(...args) && ++window.writeCount === pauseAtWrite) debugger;
      return result;
    };
  }
  wrapMethod(Worker.prototype, 'postMessage', (message) =>
    /^\s*(BEGIN|INSERT|REPLACE|UPDATE|DELETE|COMMIT)/.test(message?.data?.source),
  );
  wrapMethod(FileSystemWritableFileStream.prototype, 'write');
  wrapMethod(FileSystemWritableFileStream.prototype, 'close');
  wrapMethod(FileSystemDirectoryHandle.prototype, 'removeEntry');
}

export async function countWrites(page, runOperation) {
  await page.evaluate(instrumentWrites, 0);
  await runOperation();
  return page.evaluate(() => window.writeCount);
}

/** Sends SIGKILL to the page's browser while its write number `writeNumber` is in flight. */
export async function killBrowserAtWrite(page, writeNumber, runOperation) {
  const context = page.context();
  const browserSession = await context.browser().newBrowserCDPSession();
  const { processInfo } = await browserSession.send('SystemInfo.getProcessInfo');
  const pageSession = await context.newCDPSession(page);
  await pageSession.send('Debugger.enable');
  await page.evaluate(instrumentWrites, writeNumber);

  await Promise.race([
    new Promise((resolve) => pageSession.once('Debugger.paused', resolve)),
    runOperation(),
  ]);
  // Playwright starts the browser as the leader of its own process group.
  process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
  await context.waitForEvent('close');
}
