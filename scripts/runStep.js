import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

/** Runs a command of ours in the project's folder. Output goes to stderr, as `npm pack` needs. */
export function runStep(command, environment = {}) {
  const { status } = spawnSync(command, {
    cwd: ROOT,
    env: { ...process.env, ...environment },
    // On Windows, npm is a batch file.
    shell: true,
    stdio: ["ignore", process.stderr, process.stderr]
  });
  if (status !== 0) throw new Error(`"${command}" failed. Its output is above.`);
}

/** For a script's top level: a failure is one line, not a stack trace. */
export async function exitOnFailure(work) {
  try {
    await work();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
