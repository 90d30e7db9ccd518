const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

/** Each layer may import from its own row and from the rows below it. */
const LAYERS = [
  ["app"],
  ["shell"],
  ["screens"],
  ["components", "hooks", "state", "theme"],
  ["services"],
  ["database", "platform"],
  ["domain"],
];

const toPath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toPath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toPath),
}));

module.exports = defineConfig([
  { ignores: ["dist", "**/.expo", "**/generated", "ios", "android", "**/expo-env.d.ts"] },
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true }, "import/internal-regex": "^@/" },
    rules: {
      // These rules parse every imported package; the type checker reports the same errors.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
    },
  },
  {
    files: ["src/**", "index.ts"],
    ignores: ["**/*.test.*"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            { target: ["./src", "./index.ts"], from: ["./dev", "./test", "./benchmark"] },
            { target: "./src/components", from: ["./src/state", "./src/services"] },
          ],
        },
      ],
    },
  },
  {
    files: ["src/domain/**", "src/database/**", "src/services/**"],
    ignores: ["**/*.test.*"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(react|expo|@expo)", message: "Use an adapter instead." }] },
      ],
    },
  },
  {
    files: ["src/**"],
    ignores: ["**/*.test.*"],
    rules: { "react-hooks/exhaustive-deps": "error" },
  },
  {
    // The WebDAV adapter is the only code that may reach the network.
    files: ["src/**", "editor/*.ts"],
    ignores: ["**/*.test.*", "src/platform/cloud/**"],
    rules: {
      "no-restricted-globals": ["error", "fetch", "XMLHttpRequest", "WebSocket"],
      "no-restricted-syntax": [
        "error",
        {
          selector: "ImportDeclaration[source.value=/^(axios|expo.fetch)$/]",
          message: "Use the Http adapter instead.",
        },
      ],
    },
  },
  { files: ["**/*.js", "**/*.mjs"], languageOptions: { globals: globals.node } },
  { files: ["test/**/*.js"], languageOptions: { globals: globals.jest } },
  { files: ["dev/index.ts"], rules: { "@typescript-eslint/no-require-imports": "off" } },
]);
