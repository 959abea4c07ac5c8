import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const PLATFORMS = ["ios", "android"];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev\/|node_modules\/react-native-web\/)/;

/** Prints the bytecode size, and fails if the source map lists a development-only module. */
function checkPlatformExport(platform: string): void {
  const bundleDirectory = path.join("dist/_expo/static/js", platform);
  const bytecodeName = readdirSync(bundleDirectory).find((name) => name.endsWith(".hbc"));
  if (!bytecodeName) throw new Error(`${bundleDirectory} contains no .hbc file`);

  const bytecodePath = path.join(bundleDirectory, bytecodeName);
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bytecodePath}.map`, "utf8"));
  const forbiddenSources = sourceMap.sources.filter((source) =>
    FORBIDDEN_SOURCE_PATTERN.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${platform} bundle contains development modules: ${forbiddenSources.join(", ")}`,
    );
  }
  console.log(
    `${platform}: ${statSync(bytecodePath).size} bytes, ${sourceMap.sources.length} modules, none from dev/`,
  );
}

PLATFORMS.forEach(checkPlatformExport);
