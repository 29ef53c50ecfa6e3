import type { ColorName, Colors, ThemeName } from "@draftinee/design-tokens";
import { HStack, Image, Link, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  textCase,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { JSX } from "react";

import type { WidgetContent, WidgetRow } from "@/shared/services/widget-snapshot";

type Props = { content: WidgetContent; themeColors: Record<ThemeName, Colors> };
type Modifier = ReturnType<typeof font>;

/**
 * Babel turns this function into a string that the widget extension evaluates, so it can use only
 * its parameters and `@expo/ui`. The extension has only the system's fonts.
 */
export function renderIosWidget(props: Props, environment: WidgetEnvironment): JSX.Element {
  "widget";
  const { content, themeColors } = props;
  const colors = themeColors[environment.colorScheme ?? "dark"];
  const rows = environment.widgetFamily === "systemMedium" ? content.rows : [];
  const headingFamily = "AvenirNextCondensed-DemiBold";

  function styleText(
    color: ColorName,
    options: Parameters<typeof font>[0],
    lineCount = 1,
  ): Modifier[] {
    return [
      font(options),
      foregroundStyle(colors[color]),
      lineLimit(lineCount),
      minimumScaleFactor(0.75),
    ];
  }

  // A tinted home screen keeps only opacity, so a solid fill would hide the glyph on it.
  function fillBackground(gradient: readonly string[]): Modifier {
    if (environment.widgetRenderingMode === "accented") return background("#FFFFFF33");
    const direction = { startPoint: { x: 0, y: 0 }, endPoint: { x: 0, y: 1 } };
    return background({ type: "linearGradient", colors: gradient.slice(), ...direction });
  }

  function renderRow(row: WidgetRow, index: number): JSX.Element {
    return (
      <Link
        destination={row.url}
        key={index}
        modifiers={[accessibilityLabel(row.accessibilityLabel)]}
      >
        <HStack spacing={8}>
          <Text
            modifiers={[
              font({ family: headingFamily, size: 16 }),
              foregroundStyle(colors.onAction),
              frame({ width: 25, height: 36 }),
              fillBackground(row.gradient),
              clipShape("roundedRectangle", 5),
            ]}
          >
            {row.marker}
          </Text>
          <VStack alignment="leading" spacing={1}>
            <Text modifiers={styleText(row.titleColor, { size: 13, weight: "semibold" })}>
              {row.title}
            </Text>
            <Text modifiers={styleText("textSecondary", { size: 12 })}>{row.subtitle}</Text>
          </VStack>
          <Spacer minLength={0} />
        </HStack>
      </Link>
    );
  }

  const header = (
    <HStack alignment="top">
      <Text
        modifiers={[
          ...styleText("accent", { family: headingFamily, size: 13 }),
          kerning(1),
          textCase("uppercase"),
          accessibilityHidden(true),
        ]}
      >
        {content.label}
      </Text>
      <Spacer minLength={0} />
      {content.addButton && (
        <Link
          destination={content.addButton.url}
          modifiers={[accessibilityLabel(content.addButton.accessibilityLabel)]}
        >
          <Image
            color={colors.onAction}
            modifiers={[
              frame({ width: 44, height: 44 }),
              fillBackground([colors.action, colors.action]),
              clipShape("circle"),
            ]}
            size={18}
            systemName="plus"
          />
        </Link>
      )}
    </HStack>
  );

  const summary = (
    <VStack
      alignment="leading"
      modifiers={[accessibilityElement("ignore"), accessibilityLabel(content.accessibilityLabel)]}
      spacing={2}
    >
      <Text modifiers={styleText("textPrimary", { family: headingFamily, size: 21 }, 2)}>
        {content.headline}
      </Text>
      {content.figure && (
        <Text
          modifiers={styleText("textPrimary", {
            design: "monospaced",
            size: 28,
            weight: "semibold",
          })}
        >
          {content.figure}
        </Text>
      )}
      <Text modifiers={styleText(content.captionColor, { size: 13 }, 2)}>{content.caption}</Text>
    </VStack>
  );

  return (
    <HStack
      alignment="top"
      modifiers={[containerBackground(colors.surface, "widget"), widgetURL(content.url)]}
      spacing={12}
    >
      <VStack alignment="leading" spacing={0}>
        {header}
        <Spacer minLength={0} />
        {summary}
      </VStack>
      {rows.length > 0 && <VStack spacing={6}>{rows.map(renderRow)}</VStack>}
    </HStack>
  );
}
