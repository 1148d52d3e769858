// targets/widgets/Snapshot.swift decodes these interfaces. test/native compares their fields.

/** Everything that the widgets display, translated and formatted. */
export interface WidgetSnapshot {
  flavorOfTheDay: FlavorOfTheDayContent;
  progress: ProgressContent;
  wishlist: WishlistContent;
}

export interface FlavorOfTheDayContent {
  title: string;
  emptyText: string;
  emptyUrl: string;
  /** Consecutive dates, starting on the day of writing. Empty if there is no candidate. */
  entries: DailyEntry[];
}

export interface DailyEntry {
  /** The local date, as the number of days since 1970-01-01. */
  epochDay: number;
  flavor: WidgetFlavor;
}

export interface ProgressContent {
  title: string;
  emptyText: string;
  url: string;
  /** From 0 to 1. The widget is empty at 0. */
  fraction: number;
  countText: string;
  caption: string;
  shortCaption: string;
  summary: string;
}

export interface WishlistContent {
  title: string;
  emptyText: string;
  url: string;
  countText: string;
  summary: string;
  flavors: WidgetFlavor[];
}

export interface WidgetFlavor {
  name: string;
  /** The brand and the user's score. */
  detail: string;
  url: string;
  /** The widgets show `initials` if this is null or its file does not exist. */
  thumbnailName: string | null;
  initials: string;
  lightTileColor: string;
  darkTileColor: string;
}

/** The flavor dated `epochDay`. The entries repeat after their last date. */
export function findDailyFlavor(entries: DailyEntry[], epochDay: number): WidgetFlavor | undefined {
  return entries.find((entry) => (entry.epochDay - epochDay) % entries.length === 0)?.flavor;
}
