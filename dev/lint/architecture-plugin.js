// An oxlint plugin for the dependency rules in docs/architecture.md. oxlint loads it without tsx.
import path from "node:path";

import { FEATURE_ORDER } from "./feature-order.js";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

const PATHS_BY_ALIAS = {
  "#test/": "apps/server/test/",
  "#": "apps/server/src/",
  "@test/": "apps/mobile/test/",
  "@/": "apps/mobile/src/",
  "@draftinee/server/": "apps/server/src/",
  "@draftinee/mobile/": "apps/mobile/",
};

const ENTRY_POINT = /^apps\/(server\/src\/(main|admin)|mobile\/index)\.ts$/;
const ADAPTER = /^apps\/(server\/src\/adapters|mobile\/src\/device)\//;
const SQL_FILE = /-queries\.ts$|\/shared\/(database|jobs)\//;

function getRelativePath(filename) {
  return path.relative(ROOT_DIRECTORY, filename).replaceAll(path.sep, "/");
}

/** Returns the imported file's path from the repository root, or else the package name. */
function resolveSpecifier(importer, specifier) {
  if (specifier.startsWith(".")) return path.posix.join(path.posix.dirname(importer), specifier);
  const alias = Object.keys(PATHS_BY_ALIAS).find((prefix) => specifier.startsWith(prefix));
  return alias ? PATHS_BY_ALIAS[alias] + specifier.slice(alias.length) : specifier;
}

function getFeature(filePath) {
  return filePath.match(/^apps\/\w+\/src\/features\/([^/]+)\//)?.[1];
}

function findFeatureViolation(importer, target) {
  const [source, destination] = [getFeature(importer), getFeature(target)];
  if (!destination) return undefined;
  if (importer.includes("/src/shared/")) return "shared/ must not import a feature";
  if (!FEATURE_ORDER.includes(destination)) return `"${destination}" is not in FEATURE_ORDER`;
  if (source && FEATURE_ORDER.indexOf(destination) > FEATURE_ORDER.indexOf(source)) {
    return `"${source}" must not import "${destination}", which follows it in FEATURE_ORDER`;
  }
  return undefined;
}

function findViolation(importer, target) {
  const workspace = importer.split("/", 2).join("/");
  if (workspace === "packages/domain" && !target.startsWith(workspace)) {
    return "packages/domain must import only itself";
  }
  if (/^(dev|e2e|bench|apps\/\w+\/test)\//.test(target)) {
    return "production code must not import dev/, e2e/, bench/ or test/";
  }
  if (target.startsWith("apps/") && !target.startsWith(workspace)) {
    return `${workspace} must not import another app`;
  }
  if (ADAPTER.test(target) && !ADAPTER.test(importer) && !ENTRY_POINT.test(importer)) {
    return "only an entry point may import an adapter or a device service";
  }
  if (target.endsWith("shared/database/query") && !SQL_FILE.test(importer)) {
    return "only a *-queries.ts file may run SQL";
  }
  if (importer.endsWith("-queries.ts") && target.endsWith("-service")) {
    return "queries must not import a service";
  }
  if (
    workspace === "apps/server" &&
    target.endsWith("-routes") &&
    !importer.endsWith("-feature.ts")
  ) {
    return "only a *-feature.ts file may import routes";
  }
  return findFeatureViolation(importer, target);
}

const importsRule = {
  create(context) {
    const importer = getRelativePath(context.filename);
    function checkImport(node) {
      if (typeof node.source?.value !== "string") return;
      const message = findViolation(importer, resolveSpecifier(importer, node.source.value));
      if (message) context.report({ node, message });
    }
    return {
      ImportDeclaration: checkImport,
      ImportExpression: checkImport,
      ExportNamedDeclaration: checkImport,
      ExportAllDeclaration: checkImport,
    };
  },
};

const sqlLocationRule = {
  create(context) {
    const filePath = getRelativePath(context.filename);
    if (!filePath.startsWith("apps/server/") || SQL_FILE.test(filePath)) return {};
    return {
      "CallExpression[callee.property.name='query'][callee.object.name=/^(database|transaction)$/]":
        (node) => context.report({ node, message: "only a *-queries.ts file may run SQL" }),
    };
  },
};

const noBrowserBranchRule = {
  create(context) {
    const reportNode = (node) =>
      context.report({ node, message: "pass a service from an entry point instead of branching" });
    return {
      "BinaryExpression[left.property.name='OS'][right.value='web']": reportNode,
      "Identifier[name='__DEV__']": reportNode,
      Program: (node) => /\.web\.tsx?$/.test(context.filename) && reportNode(node),
    };
  },
};

export default {
  meta: { name: "architecture" },
  rules: {
    imports: importsRule,
    "sql-location": sqlLocationRule,
    "no-browser-branch": noBrowserBranchRule,
  },
};
