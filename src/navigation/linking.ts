import type { LinkingOptions } from '@react-navigation/native';

import type { StackParams } from './routes';

/** Widgets and shortcuts use the `sipdex://` scheme; the server's domain claims only `/t/`. */
export function createLinking(serverUrl: string): LinkingOptions<StackParams> {
  return {
    prefixes: ['sipdex://', serverUrl],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Catalog: '',
            Collection: 'collection/:tab?',
            Charts: 'charts',
            Tiers: 'tiers',
            More: 'more',
          },
        },
        Introduction: 'introduction',
        FlavorDetail: 'flavors/:flavorId',
        FlavorOfTheDay: 'flavor-of-the-day',
        Scanner: 'scan',
        CustomFlavor: 'custom-flavor',
        RandomPick: 'pick',
        SamplerBox: 'boxes/:boxId',
        Card: 'cards/:cardId',
        TierEditor: 'tiers/:tierListId',
        TierExport: 'tiers/:tierListId/export',
        SharedTierList: 't/:slug',
        TasteProfile: 'taste-profile',
        Sync: 'sync',
        Backup: 'backup',
        About: 'about',
      },
    },
  };
}
