// Node's own modules, loaded outside Jest, which would resolve them as React Native does.
export const fs = process.getBuiltinModule("node:fs");
export const os = process.getBuiltinModule("node:os");
export const path = process.getBuiltinModule("node:path");
export const crypto = process.getBuiltinModule("node:crypto");
export const load = process.getBuiltinModule("node:module").createRequire(`${process.cwd()}/`);
