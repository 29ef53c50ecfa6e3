import { SHARE_PATH_PREFIX } from "@draftinee/domain/links";
import { Hono } from "hono";

import type { Config } from "#shared/config";

/** The files that let iOS and Android open share URLs in the app. Each is absent until configured. */
export function createAssociationFiles(config: Config): Hono {
  const { IOS_APP_IDS, ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS } = config;
  const files = new Hono();

  if (IOS_APP_IDS.length > 0) {
    const details = [{ appIDs: IOS_APP_IDS, components: [{ "/": `${SHARE_PATH_PREFIX}*` }] }];
    files.get("/apple-app-site-association", (http) => http.json({ applinks: { details } }));
  }

  if (ANDROID_CERT_FINGERPRINTS.length > 0) {
    const statement = {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
      },
    };
    files.get("/assetlinks.json", (http) => http.json([statement]));
  }
  return files;
}
