// Fails if a bundle in dist/ is not Hermes bytecode, or holds a module from dev/ or test/.

import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";

const HERMES_MAGIC_HEX = "c61fbc03c103191f";
const FORBIDDEN_SOURCE = /^\/(dev|test|benchmark)\//;

const { fileMetadata } = JSON.parse(fs.readFileSync("dist/metadata.json", "utf8"));

for (const platform of ["ios", "android"]) {
  const bundlePath = path.join("dist", fileMetadata[platform].bundle);
  const magicHex = fs.readFileSync(bundlePath).subarray(0, 8).toString("hex");
  assert.equal(magicHex, HERMES_MAGIC_HEX, `${bundlePath} is not Hermes bytecode`);

  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, "utf8"));
  assert(
    sources.includes("/src/registerApp.tsx"),
    `${bundlePath}.map does not list sources relative to the project root`,
  );
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  assert.deepEqual(forbiddenSources, [], `${bundlePath} holds development code`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or benchmark/`);
}
