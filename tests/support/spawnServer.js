import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

export const COMMAND = fileURLToPath(new URL("../../bin/meme-saving-search.js", import.meta.url));

/** Runs the backend as a process of its own on loopback, and resolves once it is ready. */
export async function spawnServer(environment, { script = COMMAND, cwd } = {}) {
  const child = spawn(process.execPath, [script], {
    cwd,
    env: { ...process.env, DATABASE_URL: "", HOST: "127.0.0.1", PORT: "0", ...environment },
    stdio: ["ignore", "pipe", "pipe"]
  });
  const exited = once(child, "close");
  let output = "";
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (chunk) => {
        output += chunk;
        const ready = output.match(/Ready at (\S+)\n/);
        if (ready) resolve(ready[1]);
      });
    }
    exited.then(() => reject(new Error(`The server ended before it was ready:\n${output}`)));
  });

  return {
    url,
    pid: child.pid,
    output: () => output,
    /** Resolves to the exit code. */
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      return (await exited)[0];
    }
  };
}
