import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";
import globals from "globals";

const APP_CODE = "{app,components,constants,locales,platform,services,store}/**/*.{js,jsx}";
const notOnHermes = { message: "Hermes does not have this." };

const forbidImports = (files, ...group) => ({
  files,
  rules: {
    "no-restricted-imports": [
      "error",
      { patterns: [{ group, message: "Imports go app → components → store → services." }] }
    ]
  }
});

export default defineConfig([
  { ignores: ["dist/", "ios/", "android/", ".expo/", "public/sqlite/", "**/*.generated.js"] },
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: "latest", globals: globals.node },
    rules: { "import/no-named-as-default": "off", "import/no-named-as-default-member": "off" }
  },
  { files: ["public/**"], languageOptions: { globals: globals.worker } },
  { files: ["tests/phone/**"], languageOptions: { globals: globals.jest } },
  {
    files: [APP_CODE],
    rules: {
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        ...["Buffer", "WebAssembly"].map((name) => ({ name, ...notOnHermes }))
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", ...notOnHermes },
        { object: "Object", property: "groupBy", ...notOnHermes },
        { object: "Map", property: "groupBy", ...notOnHermes },
        { object: "Intl", property: "Segmenter", ...notOnHermes },
        { property: "toLocaleLowerCase", message: "The index must not depend on the locale." }
      ],
      "no-restricted-syntax": ["error", { selector: "Literal[regex.flags=/v/]", ...notOnHermes }]
    }
  },
  forbidImports(
    ["services/**"],
    ...["react*", "expo", "expo-*", "node:*", "**/platform/*", "**/store/*", "**/components/**"]
  ),
  forbidImports(["store/**"], "**/components/**", "**/app/**"),
  forbidImports(["components/**"], "**/app/**")
]);
