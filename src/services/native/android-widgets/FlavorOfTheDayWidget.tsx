'use no memo';

import { FlexWidget } from 'react-native-android-widget';

import {
  EmptyWidget,
  FlavorThumbnail,
  getFlavorColor,
  WIDGET_PADDING,
  WidgetCard,
  WidgetText,
  type WidgetProps,
} from './WidgetParts';
import heartIllustration from '../../../../assets/illustrations/heart.png';
import { findDailyFlavor } from '../../../domain/widget-snapshot';

/** The title and the name, in dp. */
const TEXT_HEIGHT = 36;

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

  const pictureSize = Math.min(context.width, context.height - TEXT_HEIGHT) - 2 * WIDGET_PADDING;
  return (
    <WidgetCard
      context={context}
      url={flavor.url}
      accessibilityLabel={`${title}: ${flavor.name}, ${flavor.detail}`}
      style={{ backgroundColor: getFlavorColor(context, flavor) }}
    >
      <WidgetText context={context} text={title} variant="caption" color="secondaryText" />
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
      <WidgetText context={context} text={flavor.name} variant="item" />
    </WidgetCard>
  );
}
