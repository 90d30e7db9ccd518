import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const PROJECT_FILES = ["app.config.ts", "package.json", "assets", "plugins", "modules"];

let projectDirectory;

function runExpo(...commandArguments) {
  return execFileSync("npx", commandArguments, {
    cwd: projectDirectory,
    encoding: "utf8",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", GOOGLE_MAPS_API_KEY: "test-maps-key" },
  });
}

function readPlist(fileName) {
  return plist.parse(
    fs.readFileSync(path.join(projectDirectory, "ios/DearLater", fileName), "utf8"),
  );
}

function readManifest(moduleDirectory = path.join(projectDirectory, "android/app")) {
  const manifestPath = path.join(moduleDirectory, "src/main/AndroidManifest.xml");
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

async function readApplication() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
}

/** Merges the app's permissions with those in the manifests of its direct dependencies. */
async function listAndroidPermissions() {
  const { dependencies } = JSON.parse(fs.readFileSync("package.json", "utf8"));
  const libraryDirectories = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android`)
    .filter((directory) => fs.existsSync(`${directory}/src/main/AndroidManifest.xml`));
  const manifests = await Promise.all([
    readManifest(),
    ...libraryDirectories.map((directory) => readManifest(directory)),
  ]);
  const declarations = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);

  const getName = ({ $ }) => $["android:name"].replace("android.permission.", "");
  const removedNames = declarations.filter(({ $ }) => $["tools:node"] === "remove").map(getName);
  return [...new Set(declarations.map(getName))].filter((name) => !removedNames.includes(name));
}

beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "dear-later-prebuild-"));
  for (const name of PROJECT_FILES) {
    fs.cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  fs.symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
  runExpo("expo", "prebuild", "--no-install");
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe("iOS", () => {
  test("declares only the permissions that the app uses, each with its purpose", () => {
    const purpose = expect.stringMatching(/^Dear Later .+\.$/);
    const entries = Object.entries(readPlist("Info.plist"));

    expect(Object.fromEntries(entries.filter(([key]) => key.endsWith("UsageDescription")))).toEqual(
      {
        NSCameraUsageDescription: purpose,
        NSFaceIDUsageDescription: purpose,
        NSLocalNetworkUsageDescription: purpose,
        NSLocationWhenInUseUsageDescription: purpose,
        NSMicrophoneUsageDescription: purpose,
        NSPhotoLibraryAddUsageDescription: purpose,
        NSPhotoLibraryUsageDescription: purpose,
      },
    );
  });

  test("has no push entitlement", () => {
    expect(Object.keys(readPlist("DearLater.entitlements"))).not.toContain("aps-environment");
  });

  test("has no background mode", () => {
    expect(readPlist("Info.plist").UIBackgroundModes ?? []).toEqual([]);
  });

  test("does not expose the journal in the Files app", () => {
    expect(readPlist("Info.plist").UIFileSharingEnabled).toBeUndefined();
  });

  test("is entitled to its iCloud container", () => {
    expect(readPlist("DearLater.entitlements")).toMatchObject({
      "com.apple.developer.icloud-services": ["CloudDocuments"],
      "com.apple.developer.ubiquity-container-identifiers": ["iCloud.app.dearlater"],
    });
  });

  test("has a privacy manifest with no tracking and no collected data", () => {
    expect(readPlist("PrivacyInfo.xcprivacy")).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: expect.arrayContaining([
        expect.objectContaining({
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryDiskSpace",
        }),
      ]),
    });
  });

  test("allows plain HTTP on the local network only", () => {
    expect(readPlist("Info.plist").NSAppTransportSecurity).toMatchObject({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

describe("Android", () => {
  test("declares only the permissions that docs/release.md explains", async () => {
    const documentation = fs.readFileSync("docs/release.md", "utf8");
    const section = documentation.split("## Android permissions")[1].split("\n## ")[0];
    const tableRows = section.split("\n").filter((line) => line.startsWith("| `"));
    const documentedNames = tableRows.flatMap((row) => row.split("|")[1].match(/[A-Z_]+/g));

    expect((await listAndroidPermissions()).sort()).toEqual(documentedNames.sort());
  });

  test("opts out of Google's backup", async () => {
    expect((await readApplication()).$["android:allowBackup"]).toBe("false");
  });

  test("declares no background service", async () => {
    expect((await readApplication()).service ?? []).toEqual([]);
  });

  test("allows plain HTTP for a WebDAV server on the local network", async () => {
    expect((await readApplication()).$["android:usesCleartextTraffic"]).toBe("true");
  });

  test("takes the Maps key from the environment", async () => {
    expect((await readApplication())["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "test-maps-key" },
    });
  });
});

test.each(["apple", "android"])("autolinking finds the billing module for %s", (platform) => {
  const output = runExpo("expo-modules-autolinking", "resolve", "--platform", platform, "--json");

  expect(JSON.parse(output).modules.map((module) => module.packageName)).toContain("store-billing");
});
