import { minTouchSize, radius, space, textStyles, type ColorName } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { ActivityIndicator, Button as PaperButton } from "react-native-paper";

import { useAction } from "@/shared/hooks/use-action";
import { t } from "@/shared/i18n/translator";
import { useColors } from "@/shared/theme/theme";

import { Icon } from "./icon";
import type { IconName } from "./icon-symbols";
import { Text } from "./text";

type Variant = "primary" | "secondary" | "destructive" | "text";

const COLORS_BY_VARIANT: Record<Variant, { fill?: ColorName; content: ColorName }> = {
  primary: { fill: "action", content: "onAction" },
  secondary: { fill: "surfaceRaised", content: "textPrimary" },
  destructive: { fill: "surfaceRaised", content: "error" },
  text: { content: "accent" },
};

type Props = Pick<ViewProps, "style" | "accessibilityLabel"> & {
  label: string;
  /** While a returned promise is pending the button is busy. A rejection shows a toast. */
  onPress: () => unknown;
  variant?: Variant;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  /** For a button whose label or surroundings already say why it is unavailable. */
  isDisabled?: boolean;
  /** Disables the button, and shows under it. */
  disabledReason?: string;
};

export function Button(props: Props): ReactNode {
  const { label, variant = "primary", icon, isCompact, isBusy, disabledReason } = props;
  const colors = useColors();
  const [runAction, isRunning] = useAction(props.onPress);
  const { fill, content } = COLORS_BY_VARIANT[variant];
  const isDisabled = props.isDisabled || Boolean(disabledReason);
  const hasIcon = Boolean(icon) || isBusy || isRunning;

  function renderIcon(): ReactNode {
    const color = isDisabled ? "textSecondary" : content;
    if (icon && !isBusy && !isRunning) return <Icon color={color} name={icon} size={18} />;
    return <ActivityIndicator aria-label={t("loading")} color={colors[color]} size={18} />;
  }

  return (
    <View style={[styles.container, props.style]}>
      <PaperButton
        accessibilityLabel={props.accessibilityLabel ?? label}
        buttonColor={fill && colors[fill]}
        contentStyle={isCompact ? styles.compactContent : styles.content}
        disabled={isDisabled}
        icon={hasIcon ? renderIcon : undefined}
        labelStyle={[textStyles.bodyStrong, !hasIcon && styles.plainLabel]}
        maxFontSizeMultiplier={1.5}
        mode={fill ? "contained" : "text"}
        onPress={() => runAction()}
        style={styles.button}
        textColor={colors[content]}
      >
        {label}
      </PaperButton>
      {disabledReason ? (
        <Text align="center" color="textSecondary" variant="caption">
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space[1] },
  button: { borderRadius: radius.pill },
  content: { minHeight: 50 },
  compactContent: { minHeight: minTouchSize },
  plainLabel: { marginHorizontal: space[4] },
});
