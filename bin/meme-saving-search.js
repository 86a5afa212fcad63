#!/usr/bin/env node
import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { SETTINGS } from "../server/settings.js";

const { name, version } = JSON.parse(readFileSync(new URL("../package.json", import.meta.url)));

const describeSetting = ([variable, { help, usual }]) =>
  `  ${variable.padEnd(20)}${help}${usual === undefined ? "" : ` (${usual})`}`;

const HELP = `Usage: ${name} [--help] [--version]

Serves the tagging API and the web app. The first start downloads the models.

Settings come from the environment:
${Object.entries(SETTINGS).map(describeSetting).join("\n")}`;

function readOptions() {
  try {
    const flag = (short) => ({ type: "boolean", short });
    return parseArgs({ options: { help: flag("h"), version: flag("v") } }).values;
  } catch (error) {
    console.error(`${error.message}\n\n${HELP}`);
    process.exit(2);
  }
}

const options = readOptions();
if (options.help) console.log(HELP);
else if (options.version) console.log(version);
else await (await import("../server/serve.js")).serve();
