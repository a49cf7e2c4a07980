// Loaded ahead of a server, which it ends once that has used more than MEMORY_CAP_MB, in the heap or outside it.
setInterval(() => {
  const peak = Math.round(process.resourceUsage().maxRSS / 1024);
  if (peak <= process.env.MEMORY_CAP_MB) return;
  console.error(`The server used ${peak} MB.`);
  process.exit(1);
}, 10).unref();
