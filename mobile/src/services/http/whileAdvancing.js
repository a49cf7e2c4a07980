// Long, because an upload's last bytes wait in the system's buffers, where no progress is reported.
const FILE_PATIENCE_MS = 60_000;

/** Runs an axios request with no deadline, and gives it up only when no byte has moved for `patienceMs`. */
export async function whileAdvancing(request, { patienceMs = FILE_PATIENCE_MS, onProgress } = {}) {
  const controller = new AbortController();
  let timer;
  const advance = () => {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), patienceMs);
  };
  const onUploadProgress = ({ progress }) => {
    advance();
    onProgress?.(progress ?? 0);
  };

  advance();
  try {
    return await request({ timeout: 0, signal: controller.signal, onUploadProgress, onDownloadProgress: advance });
  } finally {
    clearTimeout(timer);
  }
}
