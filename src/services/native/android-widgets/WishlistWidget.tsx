'use no memo';

import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import {
  EmptyWidget,
  FlavorThumbnail,
  getColor,
  getFlavorColor,
  getLinkProps,
  WIDGET_PADDING,
  WidgetCard,
  WidgetText,
  type WidgetContext,
  type WidgetProps,
} from './WidgetParts';
import bookmarkIllustration from '../../../../assets/illustrations/bookmark.png';
import type { WidgetFlavor } from '../../../domain/widget-snapshot';
import { RADIUS, SPACING } from '../../../theme/tokens';

const MAX_COLUMN_COUNT = 4;
const MIN_COLUMN_WIDTH = 56;
const HEADER_HEIGHT = 28;
const NAME_LINE_HEIGHT = 16;

function createBookmarkSvg(color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
    <path fill="${color}" d="M7 3h10a2 2 0 0 1 2 2v16l-7-3-7 3V5a2 2 0 0 1 2-2z" />
  </svg>`;
}

interface WishlistItemProps {
  context: WidgetContext;
  flavor: WidgetFlavor;
  width: number;
}

function WishlistItem({ context, flavor, width }: WishlistItemProps) {
  const headerHeight = HEADER_HEIGHT * context.fontScale;
  const lineHeight = NAME_LINE_HEIGHT * context.fontScale;
  const availableHeight = context.height - 2 * WIDGET_PADDING - headerHeight - SPACING.xs;
  const nameLineCount = availableHeight >= MIN_COLUMN_WIDTH + 2 * lineHeight ? 2 : 1;
  const tileHeight = Math.max(availableHeight - nameLineCount * lineHeight, 1);
  return (
    <FlexWidget {...getLinkProps(flavor.url, `${flavor.name}, ${flavor.detail}`)} style={{ width }}>
      <FlexWidget
        style={{
          width,
          height: tileHeight,
          marginBottom: SPACING.xs,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: RADIUS.control,
          backgroundColor: getFlavorColor(context, flavor),
        }}
      >
        <FlavorThumbnail context={context} flavor={flavor} size={Math.min(width, tileHeight)} />
      </FlexWidget>
      <WidgetText context={context} text={flavor.name} variant="caption" maxLines={nameLineCount} />
    </FlexWidget>
  );
}

export function WishlistWidget({ snapshot, context }: WidgetProps) {
  const { title, emptyText, url, countText, summary, flavors } = snapshot.wishlist;
  if (flavors.length === 0) {
    return (
      <EmptyWidget
        context={context}
        url={url}
        illustration={bookmarkIllustration}
        title={title}
        message={emptyText}
      />
    );
  }

  const rowWidth = context.width - 2 * WIDGET_PADDING + SPACING.sm;
  const fittingCount = Math.floor(rowWidth / (MIN_COLUMN_WIDTH + SPACING.sm));
  const columnCount = Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT);
  const columnWidth = Math.floor(rowWidth / columnCount) - SPACING.sm;
  return (
    <WidgetCard context={context} url={url} accessibilityLabel={`${title}: ${summary}`}>
      <FlexWidget
        style={{
          width: 'match_parent',
          marginBottom: SPACING.sm,
          flexDirection: 'row',
          alignItems: 'center',
          flexGap: 6,
        }}
      >
        <SvgWidget
          svg={createBookmarkSvg(getColor(context, 'primary'))}
          style={{ width: 18, height: 18 }}
        />
        <FlexWidget style={{ flex: 1, width: 0 }}>
          <WidgetText context={context} text={title} variant="item" />
        </FlexWidget>
        <WidgetText context={context} text={countText} variant="secondary" color="secondaryText" />
      </FlexWidget>
      <FlexWidget style={{ flexDirection: 'row', flexGap: SPACING.sm }}>
        {flavors.slice(0, columnCount).map((flavor) => (
          <WishlistItem key={flavor.url} context={context} flavor={flavor} width={columnWidth} />
        ))}
      </FlexWidget>
    </WidgetCard>
  );
}
