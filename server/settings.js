import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";
import envPaths from "env-paths";
import { modelsDirectory } from "./modelsDirectory.js";
import { STAND_IN_MODES } from "./standIn.js";

const wholeNumber = (least, most) => (text) => {
  if (/^\d+$/.test(text) && Number(text) >= least && Number(text) <= most) return Number(text);
  throw new Error(`a whole number from ${least} to ${most}`);
};
const oneOf = (choices) => (text) => {
  if (choices.includes(text)) return text;
  throw new Error(`one of ${choices.join(", ")}`);
};
const list = (text) => text.split(",").map((entry) => entry.trim());

function postgresUrl(text) {
  if (/^postgres(ql)?:\/\//.test(text)) return text;
  throw new Error("a postgres:// URL");
}

function proxyAddresses(text) {
  if (!/^(\d+|true|false)$/.test(text)) return list(text);
  throw new Error("the addresses or ranges of your proxies, such as 10.0.0.0/8 or loopback");
}

const count = wholeNumber(1, 1e9);

/** Every setting, by its environment variable. `--help` prints this table. */
export const SETTINGS = {
  PORT: { key: "port", read: wholeNumber(0, 65535), usual: 3000, help: "Port to listen on" },
  HOST: { key: "host", usual: "127.0.0.1", help: "Address to listen on; 0.0.0.0 for phones" },
  DATA_DIR: { key: "dataDir", read: resolve, help: "Folder of the embedded accounts database" },
  MODELS_DIR: { key: "modelsDir", read: resolve, help: "Folder of the model files" },
  DATABASE_URL: { key: "databaseUrl", read: postgresUrl, help: "PostgreSQL, shared by replicas" },
  TRUST_PROXY: { key: "trustProxy", read: proxyAddresses, help: "Addresses of your proxies" },
  CORS_ORIGINS: { key: "corsOrigins", read: list, help: "Other web origins that may call the API" },
  THREADS: { key: "threads", read: wholeNumber(1, 256), help: "Cores that the models may use" },
  QUEUE_LENGTH: { key: "queueLength", read: count, help: "Requests that may wait for the models" },
  DAILY_TAG_QUOTA: {
    key: "dailyTagQuota",
    read: count,
    usual: 5000,
    help: "Items that one account may tag in a day"
  },
  DAILY_NEW_ACCOUNTS: {
    key: "dailyNewAccounts",
    read: count,
    usual: 100,
    help: "Accounts that one address may create in a day"
  },
  TOKEN_DAYS: { key: "tokenDays", read: wholeNumber(1, 3650), usual: 30, help: "Life of a token" },
  LOG_LEVEL: {
    key: "logLevel",
    read: oneOf(["silent", "error", "warn", "info"]),
    usual: "warn",
    help: "silent, error, warn, or info for a line per request"
  },
  STAND_IN: {
    key: "standIn",
    read: oneOf(STAND_IN_MODES),
    help: "ok, 500 or hang: canned replies instead of the models"
  }
};

export function readSettings(environment) {
  const settings = {
    dataDir: join(envPaths("meme-saving-search", { suffix: "" }).data, "server"),
    modelsDir: modelsDirectory(environment),
    webDir: fileURLToPath(new URL("../dist", import.meta.url))
  };
  for (const [name, { key, read = String, usual }] of Object.entries(SETTINGS)) {
    const text = environment[name]?.trim();
    try {
      settings[key] = text ? read(text) : (settings[key] ?? usual);
    } catch (error) {
      throw new Error(`${name} must be ${error.message}.`, { cause: error });
    }
  }
  return settings;
}
