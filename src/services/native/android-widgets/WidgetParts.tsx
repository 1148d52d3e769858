// The widget library calls components as plain functions, outside React, so they cannot have the
// hooks that the React Compiler adds.
'use no memo';

import type { ReactNode } from 'react';
import {
  FlexWidget,
  ImageWidget,
  TextWidget,
  type FlexWidgetStyle,
  type HexColor,
  type ImageWidgetSource,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import drinkIllustration from '../../../../assets/illustrations/drink.png';
import type { WidgetFlavor, WidgetSnapshot } from '../../../domain/widget-snapshot';
import {
  COLORS,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
  type ColorName,
  type ColorScheme,
} from '../../../theme/tokens';

export const WIDGET_PADDING = 14;
const WIDGET_RADIUS = 24;
const ILLUSTRATION_SIZE = 48;
const COMPACT_SIZE = 130;

export interface WidgetContext {
  scheme: ColorScheme;
  /** The widget's size in dp. */
  width: number;
  height: number;
  /** The system's text size, as a factor. */
  fontScale: number;
  epochDay: number;
  readThumbnail(name: string): ImageWidgetSource | null;
}

export interface WidgetProps {
  snapshot: WidgetSnapshot;
  context: WidgetContext;
}

export function isCompact({ width, height }: WidgetContext): boolean {
  return Math.min(width, height) < COMPACT_SIZE;
}

export function getColor({ scheme }: WidgetContext, name: ColorName) {
  return COLORS[scheme][name] as HexColor;
}

export function getFlavorColor({ scheme }: WidgetContext, flavor: WidgetFlavor) {
  return (scheme === 'light' ? flavor.lightTileColor : flavor.darkTileColor) as HexColor;
}

export function getLinkProps(url: string, accessibilityLabel: string) {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: url }, accessibilityLabel };
}

interface WidgetCardProps {
  context: WidgetContext;
  url: string;
  accessibilityLabel: string;
  style?: FlexWidgetStyle;
  children: ReactNode;
}

/** The root of a widget. A tap opens `url`. */
export function WidgetCard({ context, url, accessibilityLabel, style, children }: WidgetCardProps) {
  return (
    <FlexWidget
      {...getLinkProps(url, accessibilityLabel)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: WIDGET_PADDING,
        borderRadius: WIDGET_RADIUS,
        backgroundColor: getColor(context, 'raised'),
        ...style,
      }}
    >
      {children}
    </FlexWidget>
  );
}

interface WidgetTextProps {
  context: WidgetContext;
  text: string;
  variant: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  maxLines?: number;
  allowFontScaling?: boolean;
  style?: TextWidgetStyle;
}

export function WidgetText(props: WidgetTextProps) {
  const { context, text, variant, color = 'text', maxLines = 1, allowFontScaling, style } = props;
  const { fontSize, fontWeight } = TYPOGRAPHY[variant];
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={allowFontScaling}
      style={{ fontSize, fontWeight, color: getColor(context, color), ...style }}
    />
  );
}

interface FlavorThumbnailProps {
  context: WidgetContext;
  flavor: WidgetFlavor;
  size: number;
}

export function FlavorThumbnail({ context, flavor, size }: FlavorThumbnailProps) {
  const image = flavor.thumbnailName === null ? null : context.readThumbnail(flavor.thumbnailName);
  return image === null ? (
    <WidgetText
      context={context}
      text={flavor.initials}
      variant="title"
      color="secondaryText"
      allowFontScaling={false}
      style={{ fontSize: Math.round(size * 0.36) }}
    />
  ) : (
    <ImageWidget image={image} imageWidth={size} imageHeight={size} radius={RADIUS.control} />
  );
}

interface EmptyWidgetProps {
  context: WidgetContext;
  url: string;
  illustration: ImageWidgetSource;
  title: string;
  message?: string;
}

export function EmptyWidget({ context, url, illustration, title, message }: EmptyWidgetProps) {
  const size = Math.min(ILLUSTRATION_SIZE, Math.round(context.height * 0.28));
  return (
    <WidgetCard
      context={context}
      url={url}
      accessibilityLabel={[title, message].filter(Boolean).join(': ')}
      style={{ alignItems: 'center', justifyContent: 'center', padding: SPACING.sm }}
    >
      <ImageWidget image={illustration} imageWidth={size} imageHeight={size} />
      <WidgetText
        context={context}
        text={title}
        variant={isCompact(context) ? 'caption' : 'badge'}
        style={{ marginTop: SPACING.sm }}
      />
      {message !== undefined && (
        <WidgetText
          context={context}
          text={message}
          variant="caption"
          color="secondaryText"
          maxLines={2}
          style={{ textAlign: 'center', marginTop: 2 }}
        />
      )}
    </WidgetCard>
  );
}

/** Without a snapshot there is no translated text, so this shows only the app's name. */
export function AppLauncherWidget({ context }: { context: WidgetContext }) {
  return (
    <EmptyWidget
      context={context}
      url="sipdex://"
      illustration={drinkIllustration}
      title="Sipdex"
    />
  );
}
