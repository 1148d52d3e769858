import { Image } from 'expo-image';
import { Children, isValidElement, type CSSProperties, type ReactNode } from 'react';
import {
  FlexWidget,
  ImageWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  type ImageWidgetProps,
  type OverlapWidgetProps,
  type SvgWidgetProps,
  type TextWidgetProps,
} from 'react-native-android-widget';

function convertStyle(style: FlexWidgetStyle = {}): CSSProperties {
  const { flexGap, paddingHorizontal, width, height, ...sharedStyle } = style;
  return {
    boxSizing: 'border-box',
    maxWidth: '100%',
    flexShrink: 0,
    ...sharedStyle,
    gap: flexGap,
    ...(paddingHorizontal !== undefined && { paddingInline: paddingHorizontal }),
    width: width === 'match_parent' ? '100%' : width,
    height: height === 'match_parent' ? '100%' : height,
  };
}

function renderFlex({ style, children, clickActionData, accessibilityLabel }: FlexWidgetProps) {
  const uri = clickActionData?.uri as string | undefined;
  return (
    <div
      role={uri && 'link'}
      aria-label={accessibilityLabel}
      onClick={(event) => {
        if (uri === undefined) return;
        event.stopPropagation();
        location.assign(`${uri.replace('sipdex://', '/')}?widgets=hide`);
      }}
      style={{
        display: 'flex',
        flexDirection: 'column',
        alignItems: 'flex-start',
        overflow: 'hidden',
        ...convertStyle(style),
      }}
    >
      <WidgetTree node={children} />
    </div>
  );
}

function renderOverlap({ style, children }: OverlapWidgetProps) {
  return (
    <div style={{ position: 'relative', ...convertStyle(style) }}>
      {Children.map(children, (child) => (
        <div style={{ position: 'absolute' }}>
          <WidgetTree node={child} />
        </div>
      ))}
    </div>
  );
}

function renderText({ text, maxLines, style }: TextWidgetProps) {
  const lineClamp: CSSProperties = {
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
    WebkitLineClamp: maxLines,
    overflow: 'hidden',
    overflowWrap: 'anywhere',
    lineHeight: 1.3,
  };
  return <div style={{ ...lineClamp, ...convertStyle(style) }}>{text}</div>;
}

function renderImage({ image, imageWidth, imageHeight, radius }: ImageWidgetProps) {
  const style = { width: imageWidth, height: imageHeight, borderRadius: radius };
  return <Image source={image} alt="" style={style} />;
}

function renderSvg({ svg, style }: SvgWidgetProps) {
  const source = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  return <img src={source} alt="" style={convertStyle(style)} />;
}

type RenderFunction = (props: never) => ReactNode;

const RENDERERS = new Map<unknown, RenderFunction>([
  [FlexWidget, renderFlex],
  [OverlapWidget, renderOverlap],
  [TextWidget, renderText],
  [ImageWidget, renderImage],
  [SvgWidget, renderSvg],
]);

/** Approximates, with HTML, the Android views that the widget library builds from `node`. */
export function WidgetTree({ node }: { node: ReactNode }): ReactNode {
  return Children.map(node, (child) => {
    if (!isValidElement<never>(child)) return null;
    const renderPrimitive = RENDERERS.get(child.type);
    if (renderPrimitive) return renderPrimitive(child.props);
    return <WidgetTree node={(child.type as RenderFunction)(child.props)} />;
  });
}
