const expoPreset = require("jest-expo/jest-preset");

/** Dependencies that publish only ES modules or untranspiled source. */
const UNTRANSPILED_PACKAGES = [
  "dom-serializer",
  "domelementtype",
  "domhandler",
  "domutils",
  "entities",
  "htmlparser2",
];

const [defaultIgnorePattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

const commonOptions = {
  transformIgnorePatterns: [
    defaultIgnorePattern.replace("(?!(", `(?!(${UNTRANSPILED_PACKAGES.join("|")}|`),
    ...otherIgnorePatterns,
  ],
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
};

const phoneOptions = {
  ...commonOptions,
  testEnvironment: "<rootDir>/test/support/phoneEnvironment.js",
  setupFilesAfterEnv: [...commonOptions.setupFilesAfterEnv, "<rootDir>/test/support/setupPhone.ts"],
};

const nodeOptions = {
  ...commonOptions,
  testEnvironment: "<rootDir>/test/support/nodeEnvironment.js",
  // Jest does not read the `@/` path alias from tsconfig.json; the Expo presets do.
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
};

module.exports = {
  // On a cold cache, the first render of the app also transpiles every screen and library.
  testTimeout: 240_000,
  projects: [
    {
      ...nodeOptions,
      displayName: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: [
        "/node_modules/",
        "<rootDir>/src/platform/",
        "<rootDir>/test/(browser|webdav|native)/",
      ],
    },
    {
      ...phoneOptions,
      displayName: "ios",
      preset: "jest-expo/ios",
      testMatch: ["<rootDir>/**/*.test.tsx", "<rootDir>/src/platform/**/*.test.ts"],
    },
    {
      ...phoneOptions,
      displayName: "android",
      preset: "jest-expo/android",
      testMatch: ["<rootDir>/test/acceptance/**/*.test.tsx"],
    },
    {
      ...nodeOptions,
      displayName: "browser",
      testMatch: ["<rootDir>/test/browser/**/*.test.ts"],
      globalSetup: "<rootDir>/test/browser/support/startPreview.ts",
      globalTeardown: "<rootDir>/test/browser/support/stopPreview.ts",
    },
    { ...nodeOptions, displayName: "webdav", testMatch: ["<rootDir>/test/webdav/**/*.test.ts"] },
    { ...nodeOptions, displayName: "native", testMatch: ["<rootDir>/test/native/**/*.test.ts"] },
  ],
};
