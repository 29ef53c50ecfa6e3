const { API_URL } = process.env;
if (!API_URL)
  throw new Error("Set API_URL to the server's PUBLIC_URL, such as https://example.com");

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Draftinee",
  slug: "draftinee",
  scheme: "draftinee",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.draftinee" },
  android: { package: "app.draftinee" },
  plugins: ["expo-router"],
  experiments: { reactCompiler: true },
  extra: { apiUrl: API_URL },
};
