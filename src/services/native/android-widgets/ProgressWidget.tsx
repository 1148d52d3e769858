'use no memo';

import { FlexWidget, OverlapWidget, SvgWidget } from 'react-native-android-widget';

import {
  EmptyWidget,
  getColor,
  isCompact,
  WIDGET_PADDING,
  WidgetCard,
  WidgetText,
  type WidgetContext,
  type WidgetProps,
} from './WidgetParts';
import trophyIllustration from '../../../../assets/illustrations/trophy.png';

const RING_RADIUS = 45.5;

function createRingSvg(context: WidgetContext, fraction: number): string {
  const circumference = 2 * Math.PI * RING_RADIUS;
  const circle = `cx="50" cy="50" r="${RING_RADIUS}" fill="none" stroke-width="9"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <circle ${circle} stroke="${getColor(context, 'divider')}" />
    <circle ${circle} stroke="${getColor(context, 'primary')}" stroke-linecap="round"
      stroke-dasharray="${fraction * circumference} ${circumference}" transform="rotate(-90 50 50)" />
  </svg>`;
}

export function ProgressWidget({ snapshot, context }: WidgetProps) {
  const { title, emptyText, url, fraction, countText, caption, shortCaption, summary } =
    snapshot.progress;
  if (fraction === 0) {
    return (
      <EmptyWidget
        context={context}
        url={url}
        illustration={trophyIllustration}
        title={title}
        message={emptyText}
      />
    );
  }

  const diameter = Math.min(context.width, context.height) - 2 * WIDGET_PADDING;
  const size = { width: diameter, height: diameter };
  return (
    <WidgetCard
      context={context}
      url={url}
      accessibilityLabel={`${title}: ${summary}`}
      style={{ alignItems: 'center', justifyContent: 'center' }}
    >
      <OverlapWidget style={size}>
        <SvgWidget svg={createRingSvg(context, fraction)} style={size} />
        <FlexWidget
          style={{
            ...size,
            alignItems: 'center',
            justifyContent: 'center',
            paddingHorizontal: Math.round(diameter * 0.16),
          }}
        >
          <WidgetText
            context={context}
            text={countText}
            variant={isCompact(context) ? 'heading' : 'title'}
            allowFontScaling={false}
          />
          <WidgetText
            context={context}
            text={isCompact(context) ? shortCaption : caption}
            allowFontScaling={false}
            variant="caption"
            color="secondaryText"
            maxLines={2}
            style={{ textAlign: 'center' }}
          />
        </FlexWidget>
      </OverlapWidget>
    </WidgetCard>
  );
}
