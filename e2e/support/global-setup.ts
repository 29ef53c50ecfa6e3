import { startPreview } from "./preview";

export default async function startApp() {
  const { previewUrl, apiUrl, databaseUrl, stop } = await startPreview();
  process.env.E2E_PREVIEW_URL = previewUrl;
  process.env.E2E_API_URL = apiUrl;
  process.env.E2E_DATABASE_URL = databaseUrl;
  return stop;
}
