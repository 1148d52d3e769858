import { defineMessages } from '../define-messages';

export const widgets = defineMessages({
  en: {
    flavorOfTheDay: {
      title: 'Flavor of the day',
      empty: 'Add a favorite to see it here',
      emptyTitle: 'No flavor of the day yet',
      emptyMessage:
        'Mark a flavor as a favorite or as tried, and Sipdex brings back one of them every day.',
      browse: 'Browse the catalog',
    },
    progress: {
      title: 'Progress',
      empty: 'Try your first flavor',
      caption: 'of {{total}} tried',
      shortCaption_one: 'tried',
      shortCaption_other: 'tried',
      summary: '{{tried}} of {{total}} tried',
    },
    wishlist: {
      title: 'Wishlist',
      empty: 'Save the flavors you want to try',
      summary_one: '{{count, number}} flavor to try',
      summary_other: '{{count, number}} flavors to try',
    },
  },
  de: {
    flavorOfTheDay: {
      title: 'Sorte des Tages',
      empty: 'Wähle deinen ersten Favoriten',
      emptyTitle: 'Noch keine Sorte des Tages',
      emptyMessage:
        'Markiere Sorten als Favorit oder als probiert, und Sipdex zeigt dir jeden Tag eine davon.',
      browse: 'Im Katalog stöbern',
    },
    progress: {
      title: 'Fortschritt',
      empty: 'Probiere deine erste Sorte',
      caption: 'von {{total}} probiert',
      shortCaption_one: 'probiert',
      shortCaption_other: 'probiert',
      summary: '{{tried}} von {{total}} probiert',
    },
    wishlist: {
      title: 'Merkliste',
      empty: 'Merke dir Sorten, die du probieren willst',
      summary_one: '{{count, number}} Sorte gemerkt',
      summary_other: '{{count, number}} Sorten gemerkt',
    },
  },
  es: {
    flavorOfTheDay: {
      title: 'Sabor del día',
      empty: 'Elige tu primer favorito',
      emptyTitle: 'Aún no hay sabor del día',
      emptyMessage: 'Marca sabores como favoritos o probados y Sipdex te propondrá uno cada día.',
      browse: 'Explorar el catálogo',
    },
    progress: {
      title: 'Progreso',
      empty: 'Prueba tu primer sabor',
      caption: 'de {{total}} probados',
      shortCaption_one: 'probado',
      shortCaption_other: 'probados',
      summary: '{{tried}} de {{total}} probados',
    },
    wishlist: {
      title: 'Deseados',
      empty: 'Guarda los sabores que quieres probar',
      summary_one: '{{count, number}} sabor por probar',
      summary_other: '{{count, number}} sabores por probar',
    },
  },
  nl: {
    flavorOfTheDay: {
      title: 'Smaak van de dag',
      empty: 'Kies je eerste favoriet',
      emptyTitle: 'Nog geen smaak van de dag',
      emptyMessage:
        'Markeer smaken als favoriet of geproefd, dan laat Sipdex je er elke dag één zien.',
      browse: 'Bekijk de catalogus',
    },
    progress: {
      title: 'Voortgang',
      empty: 'Proef je eerste smaak',
      caption: 'van {{total}} geproefd',
      shortCaption_one: 'geproefd',
      shortCaption_other: 'geproefd',
      summary: '{{tried}} van {{total}} geproefd',
    },
    wishlist: {
      title: 'Wenslijst',
      empty: 'Bewaar de smaken die je wilt proeven',
      summary_one: '{{count, number}} smaak om te proeven',
      summary_other: '{{count, number}} smaken om te proeven',
    },
  },
  ca: {
    flavorOfTheDay: {
      title: 'Sabor del dia',
      empty: 'Tria el teu primer preferit',
      emptyTitle: 'Encara no hi ha sabor del dia',
      emptyMessage: 'Marca sabors com a preferits o tastats i Sipdex te’n proposarà un cada dia.',
      browse: 'Explora el catàleg',
    },
    progress: {
      title: 'Progrés',
      empty: 'Tasta el teu primer sabor',
      caption: 'de {{total}} tastats',
      shortCaption_one: 'tastat',
      shortCaption_other: 'tastats',
      summary: '{{tried}} de {{total}} tastats',
    },
    wishlist: {
      title: 'Desitjats',
      empty: 'Desa els sabors que vols tastar',
      summary_one: '{{count, number}} sabor per tastar',
      summary_other: '{{count, number}} sabors per tastar',
    },
  },
});
