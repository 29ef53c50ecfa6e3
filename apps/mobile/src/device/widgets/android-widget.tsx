// The library calls these components as plain functions, so React Compiler must add no hooks.
"use no memo";

import {
  fontFamilies,
  minTouchSize,
  radius,
  space,
  themeColors,
  type Colors,
} from "@draftinee/design-tokens";
import type { JSX } from "react";
import {
  FlexWidget,
  TextWidget,
  type ColorProp,
  type FlexWidgetProps,
  type TextWidgetStyle,
  type WidgetRepresentation,
} from "react-native-android-widget";

import type { WidgetContent, WidgetRow } from "@/shared/services/widget-snapshot";

const MIN_MEDIUM_WIDTH_DP = 250;

type LinkProps = Pick<FlexWidgetProps, "children" | "style"> & {
  target: { url: string; accessibilityLabel: string };
};

/** The widget is a bitmap, so a screen reader has only each link's label. */
function Link({ target, ...props }: LinkProps): JSX.Element {
  return (
    <FlexWidget
      {...props}
      accessibilityLabel={target.accessibilityLabel}
      clickAction="OPEN_URI"
      clickActionData={{ uri: target.url }}
    />
  );
}

type TextProps = { text: string; color: string; style: TextWidgetStyle; maxLines?: number };

function Text({ color, style, maxLines = 1, text }: TextProps): JSX.Element {
  const coloredStyle = { ...style, color: color as ColorProp };
  return <TextWidget maxLines={maxLines} style={coloredStyle} text={text} truncate="END" />;
}

function Row({ row, colors }: { row: WidgetRow; colors: Colors }): JSX.Element {
  const [from, to] = row.gradient as [ColorProp, ColorProp];
  return (
    <Link style={styles.row} target={row}>
      <FlexWidget
        style={{ ...styles.marker, backgroundGradient: { from, to, orientation: "TOP_BOTTOM" } }}
      >
        <Text color={colors.onAction} style={styles.markerText} text={row.marker} />
      </FlexWidget>
      <FlexWidget style={styles.fill}>
        <Text color={colors[row.titleColor]} style={styles.rowTitle} text={row.title} />
        <Text color={colors.textSecondary} style={styles.caption} text={row.subtitle} />
      </FlexWidget>
    </Link>
  );
}

type SummaryProps = { content: WidgetContent; colors: Colors };

function Summary({ content, colors }: SummaryProps): JSX.Element {
  const { label, headline, figure, caption, captionColor, addButton } = content;
  return (
    <FlexWidget style={styles.summary}>
      <FlexWidget style={styles.header}>
        <FlexWidget style={styles.fill}>
          <Text color={colors.accent} style={styles.label} text={label.toUpperCase()} />
        </FlexWidget>
        {addButton && (
          <Link
            style={{ ...styles.button, backgroundColor: colors.action as ColorProp }}
            target={addButton}
          >
            <Text color={colors.onAction} style={styles.buttonText} text="+" />
          </Link>
        )}
      </FlexWidget>
      <FlexWidget>
        <Text color={colors.textPrimary} maxLines={2} style={styles.headline} text={headline} />
        {figure && <Text color={colors.textPrimary} style={styles.figure} text={figure} />}
        <Text color={colors[captionColor]} maxLines={2} style={styles.caption} text={caption} />
      </FlexWidget>
    </FlexWidget>
  );
}

function Widget({ widthDp, content, colors }: SummaryProps & { widthDp: number }): JSX.Element {
  const rows = widthDp >= MIN_MEDIUM_WIDTH_DP ? content.rows : [];
  return (
    <Link
      style={{ ...styles.widget, backgroundColor: colors.surface as ColorProp }}
      target={content}
    >
      <Summary colors={colors} content={content} />
      {rows.length > 0 && (
        <FlexWidget style={styles.rows}>
          {rows.map((row, index) => (
            <Row colors={colors} key={index} row={row} />
          ))}
        </FlexWidget>
      )}
    </Link>
  );
}

export function renderAndroidWidget(content: WidgetContent, widthDp: number): WidgetRepresentation {
  return {
    light: <Widget colors={themeColors.light} content={content} widthDp={widthDp} />,
    dark: <Widget colors={themeColors.dark} content={content} widthDp={widthDp} />,
  };
}

const styles = {
  widget: {
    borderRadius: radius.card,
    flexDirection: "row",
    height: "match_parent",
    padding: space[4],
    width: "match_parent",
  },
  fill: { flex: 1, width: 0 },
  summary: { flex: 1, height: "match_parent", justifyContent: "space-between", width: 0 },
  header: { flexDirection: "row", width: "match_parent" },
  button: {
    alignItems: "center",
    borderRadius: minTouchSize / 2,
    height: minTouchSize,
    justifyContent: "center",
    width: minTouchSize,
  },
  rows: { flex: 1, flexGap: 6, marginLeft: space[3], width: 0 },
  row: { alignItems: "center", flexDirection: "row", width: "match_parent" },
  marker: {
    alignItems: "center",
    borderRadius: radius.poster,
    height: 36,
    justifyContent: "center",
    marginRight: space[2],
    width: 25,
  },
  label: { fontFamily: fontFamilies.heading, fontSize: 14, letterSpacing: 1 },
  headline: { fontFamily: fontFamilies.heading, fontSize: 21 },
  figure: { fontFamily: fontFamilies.figure, fontSize: 22 },
  caption: { fontFamily: fontFamilies.body, fontSize: 12 },
  buttonText: { fontFamily: fontFamilies.body, fontSize: 26 },
  markerText: { fontFamily: fontFamilies.heading, fontSize: 16 },
  rowTitle: { fontFamily: fontFamilies.bodyStrong, fontSize: 13 },
} as const;
