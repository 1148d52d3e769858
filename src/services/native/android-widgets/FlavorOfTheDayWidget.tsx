'use no memo';

import { FlexWidget } from 'react-native-android-widget';

import {
  EmptyWidget,
  FlavorThumbnail,
  getFlavorColor,
  isCompact,
  WIDGET_PADDING,
  WidgetCard,
  WidgetText,
  type WidgetProps,
} from './WidgetParts';
import heartIllustration from '../../../../assets/illustrations/heart.png';
import { findDailyFlavor } from '../../../domain/widget-snapshot';

const LINE_HEIGHT = 18;

export function FlavorOfTheDayWidget({ snapshot, context }: WidgetProps) {
  const { title, emptyText, emptyUrl, entries } = snapshot.flavorOfTheDay;
  const flavor = findDailyFlavor(entries, context.epochDay);
  if (!flavor) {
    return (
      <EmptyWidget
        context={context}
        url={emptyUrl}
        illustration={heartIllustration}
        title={title}
        message={emptyText}
      />
    );
  }

  const hasTitle = !isCompact(context);
  const textHeight = (hasTitle ? 2 : 1) * LINE_HEIGHT * context.fontScale;
  const pictureSize = Math.min(context.width, context.height - textHeight) - 2 * WIDGET_PADDING;
  return (
    <WidgetCard
      context={context}
      url={flavor.url}
      accessibilityLabel={`${title}: ${flavor.name}, ${flavor.detail}`}
      style={{ backgroundColor: getFlavorColor(context, flavor) }}
    >
      {hasTitle && (
        <WidgetText context={context} text={title} variant="caption" color="secondaryText" />
      )}
      <FlexWidget
        style={{
          flex: 1,
          width: 'match_parent',
          height: 0,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        <FlavorThumbnail context={context} flavor={flavor} size={Math.max(pictureSize, 1)} />
      </FlexWidget>
      <WidgetText context={context} text={flavor.name} variant={hasTitle ? 'item' : 'caption'} />
    </WidgetCard>
  );
}
