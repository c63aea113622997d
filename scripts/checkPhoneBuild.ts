import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "build/phone";
const MAX_BUNDLE_SIZE_BYTES = 7_000_000;

const EXPECTED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.INTERNET",
  "android.permission.SCHEDULE_EXACT_ALARM",
  "android.permission.VIBRATE",
];
// expo-dev-client adds the local network description, and removes it from release builds.
const EXPECTED_IOS_USAGE_KEYS = [
  "NSLocalNetworkUsageDescription",
  "NSLocationWhenInUseUsageDescription",
];

type ManifestElement = { $: Record<string, string> };

function runExpo(...commandArguments: string[]): string {
  return execFileSync("npx", ["expo", ...commandArguments], { encoding: "utf8" });
}

function checkBundles(): void {
  runExpo(
    "export",
    "--platform",
    "ios",
    "--platform",
    "android",
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
  );
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, "metadata.json"), "utf8"),
  );

  for (const platform of ["ios", "android"]) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources;
    const sizeBytes = statSync(bundlePath).size;
    console.log(
      `${platform}: ${(sizeBytes / 1_000_000).toFixed(2)} MB of Hermes bytecode from ${sources.length} files`,
    );

    assert.ok(
      sources.includes("/src/AppRoot.tsx"),
      `The ${platform} source map does not list /src/AppRoot.tsx`,
    );
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test)\//.test(source)),
      [],
    );
    assert.ok(
      sizeBytes <= MAX_BUNDLE_SIZE_BYTES,
      `The ${platform} bundle exceeds ${MAX_BUNDLE_SIZE_BYTES} bytes`,
    );
  }
}

function checkPermissions(): void {
  const { android, ios } = JSON.parse(runExpo("config", "--type", "introspect", "--json"))._internal
    .modResults;
  const permissionElements: ManifestElement[] = android.manifest.manifest["uses-permission"];
  const androidPermissions = permissionElements
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"]);
  const iosUsageKeys = Object.keys(ios.infoPlist).filter((key) => key.includes("UsageDescription"));

  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(iosUsageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.deepEqual(ios.entitlements, {});
  console.log("The native configuration requests only the expected permissions");
}

checkPermissions();
checkBundles();
