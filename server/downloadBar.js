const WIDTH = 24;
const megabytes = (bytes) => Math.ceil(bytes / 1e6);

/** A progress bar per file: redrawn in place on a terminal, a line every tenth in a log. */
export function createDownloadBar(stream) {
  const steps = stream.isTTY ? 100 : 10;
  let shown = {};

  function end() {
    if (shown.file && stream.isTTY) stream.write("\n");
    shown = {};
  }

  function show({ file, received, total }) {
    const share = total > 0 ? Math.min(1, received / total) : 0;
    const step = Math.floor(share * steps);
    if (file === shown.file && step === shown.step) return;
    if (file !== shown.file) {
      end();
      stream.write(`Downloading ${file}\n`);
    }
    shown = { file, step };
    if (!(total > 0)) return;
    const bar = "#".repeat(Math.round(share * WIDTH)).padEnd(WIDTH, "-");
    const line = `  [${bar}] ${Math.floor(share * 100)}% of ${megabytes(total)} MB`;
    stream.write(stream.isTTY ? `\r${line}` : `${line}\n`);
  }

  return { show, end };
}
