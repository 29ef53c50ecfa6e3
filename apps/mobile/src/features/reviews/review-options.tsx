import type { ReviewContent } from "@draftinee/contract/reviews";
import { REPLY_POLICIES } from "@draftinee/domain/social";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ChipGroup } from "@/shared/ui/chip-group";
import { Section } from "@/shared/ui/section";
import { SwitchField } from "@/shared/ui/switch";

import { t } from "./translator";

type Options = Pick<ReviewContent, "spoiler" | "replyPolicy">;
type Props = { value: Options; onChange: (value: Options) => void };

export function ReviewOptions({ value: { spoiler, replyPolicy }, onChange }: Props): ReactNode {
  return (
    <View>
      <SwitchField
        hint={t("spoiler_hint")}
        label={t("spoiler_label")}
        onChange={(isOn) => onChange({ spoiler: isOn, replyPolicy })}
        value={spoiler}
      />
      <Section title={t("reply_policy")}>
        <ChipGroup
          label={t("reply_policy")}
          onChange={(policy) => onChange({ spoiler, replyPolicy: policy })}
          options={REPLY_POLICIES.map((value) => ({ value, label: t(`reply_policy_${value}`) }))}
          value={replyPolicy}
        />
      </Section>
    </View>
  );
}
