import type { SubjectKey } from "@draftinee/contract/thoughts";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/shared/ui/button";
import { Footer } from "@/shared/ui/footer";

import { t } from "./translator";

export function PostThoughtFooter(subjectKey: SubjectKey): ReactNode {
  return (
    <Footer>
      <Button
        label={t("new_title")}
        onPress={() => router.navigate({ pathname: "/thoughts/new", params: subjectKey })}
      />
    </Footer>
  );
}
