import { router } from "expo-router";
import type { ReactNode } from "react";

import type { Feature } from "@/shared/runtime/feature";
import { IconButton } from "@/shared/ui/icon-button";

import { t } from "./translator";

function SearchButton(): ReactNode {
  return <IconButton icon="search" label={t("title")} onPress={() => router.navigate("/search")} />;
}

export const searchFeature: Feature = { name: "search", HeaderAction: SearchButton };
