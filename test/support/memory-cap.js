// For `node --import`. Node's own flag caps only the heap, and uploads and pixels lie outside it.

const cap = Number(process.env.MEMORY_CAP_MB);

setInterval(() => {
  const used = process.memoryUsage.rss() / 2 ** 20;
  if (used > cap) throw new Error(`${used} MB in use, above the cap of ${cap}`);
}, 5).unref();
