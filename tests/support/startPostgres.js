import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, readdirSync } from "node:fs";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { waitUntil } from "./waitUntil.js";

const DEBIAN_HOME = "/usr/lib/postgresql";
const programs = [
  ...(existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : []).map((version) =>
    join(DEBIAN_HOME, version, "bin")
  ),
  ...process.env.PATH.split(":")
].find((folder) => existsSync(join(folder, "initdb")));

export const isPostgresInstalled = Boolean(programs);

async function freePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid() !== 0) return {};
  const id = (flag) => Number(execFileSync("id", [flag, "nobody"]));
  return { uid: id("-u"), gid: id("-g") };
}

/** A PostgreSQL of the test's own, on loopback. */
export async function startPostgres() {
  const folder = await mkdtemp(join(tmpdir(), "meme-postgres-"));
  const user = unprivilegedUser();
  if (user.uid) await chown(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, stdio: ["ignore", "ignore", "pipe"] };
  const setUp = ["-D", folder, "-U", "postgres", "-A", "trust", "--no-sync", "--no-locale"];
  execFileSync(join(programs, "initdb"), setUp, options);

  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const start = ["-D", folder, "-h", "127.0.0.1", "-p", port, "-k", "", "-F"];
  const child = spawn(join(programs, "postgres"), start, { ...options, stdio: "ignore" });
  const exited = once(child, "exit");

  async function query(text) {
    const client = new pg.Client(url);
    await client.connect();
    return client.query(text).finally(() => client.end());
  }
  await waitUntil(() => query("SELECT 1").catch(() => false));

  return {
    url,
    query,
    async stop() {
      child.kill("SIGINT");
      await exited;
      await rm(folder, { recursive: true, force: true });
    }
  };
}
