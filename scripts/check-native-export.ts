import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const PLATFORMS = ["ios", "android"];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev\/|node_modules\/react-native-web\/)/;

/** Prints the bundle size, and fails if the source map lists a development-only module. */
function checkPlatformExport(platform: string): void {
  const bundleDirectory = path.join("dist/_expo/static/js", platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => !name.endsWith(".map"));
  if (!bundleName) throw new Error(`${bundleDirectory} contains no bundle`);

  const bundlePath = path.join(bundleDirectory, bundleName);
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  const forbiddenSources = sourceMap.sources.filter((source) =>
    FORBIDDEN_SOURCE_PATTERN.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${platform} bundle contains development modules: ${forbiddenSources.join(", ")}`,
    );
  }
  console.log(
    `${platform}: ${statSync(bundlePath).size} bytes, ${sourceMap.sources.length} modules, none from dev/`,
  );
}

PLATFORMS.forEach(checkPlatformExport);
