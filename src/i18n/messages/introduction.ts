import { defineMessages } from '../define-messages';

export const introduction = defineMessages({
  en: {
    skip: 'Skip',
    next: 'Next',
    start: 'Start collecting',
    page: 'Page {{number}} of {{total}}',
    rate: {
      title: 'Never forget a flavor',
      message: 'Scan a can, rate it in a few taps and know in the shop whether you liked it.',
    },
    rank: {
      title: 'Rank them, collect them',
      message: 'Build tier lists to share with friends, and unlock cards as you try new flavors.',
    },
    privacy: {
      title: 'Yours, and only yours',
      message: 'No account and no ads, and it works offline. Share only what you choose.',
    },
  },
  de: {
    skip: 'Überspringen',
    next: 'Weiter',
    start: 'Los geht’s',
    page: 'Seite {{number}} von {{total}}',
    rate: {
      title: 'Keine Sorte mehr vergessen',
      message: 'Dose scannen, kurz bewerten und im Laden wissen, ob sie dir geschmeckt hat.',
    },
    rank: {
      title: 'Einstufen und sammeln',
      message: 'Erstelle Tierlisten zum Teilen und schalte Karten frei, wenn du Neues probierst.',
    },
    privacy: {
      title: 'Deins, und nur deins',
      message: 'Ohne Konto, ohne Werbung und auch offline. Du teilst nur, was du willst.',
    },
  },
  es: {
    skip: 'Omitir',
    next: 'Siguiente',
    start: 'Empezar',
    page: 'Página {{number}} de {{total}}',
    rate: {
      title: 'No olvides ningún sabor',
      message: 'Escanea una lata, valórala en unos toques y recuerda en la tienda si te gustó.',
    },
    rank: {
      title: 'Clasifica y colecciona',
      message:
        'Crea listas de niveles para compartir y desbloquea cartas al probar sabores nuevos.',
    },
    privacy: {
      title: 'Tuyo y solo tuyo',
      message: 'Sin cuenta, sin anuncios y también sin conexión. Comparte solo lo que quieras.',
    },
  },
  nl: {
    skip: 'Overslaan',
    next: 'Volgende',
    start: 'Aan de slag',
    page: 'Pagina {{number}} van {{total}}',
    rate: {
      title: 'Vergeet nooit meer een smaak',
      message:
        'Scan een blikje, beoordeel het in een paar tikken en weet in de winkel of je het lekker vond.',
    },
    rank: {
      title: 'Rangschik en verzamel',
      message: 'Maak tierlijsten om te delen en speel kaarten vrij door nieuwe smaken te proeven.',
    },
    privacy: {
      title: 'Van jou, en alleen van jou',
      message: 'Geen account, geen advertenties en het werkt offline. Deel alleen wat jij wilt.',
    },
  },
  ca: {
    skip: 'Omet',
    next: 'Següent',
    start: 'Comença',
    page: 'Pàgina {{number}} de {{total}}',
    rate: {
      title: 'No oblidis cap sabor',
      message:
        'Escaneja una llauna, valora-la amb uns quants tocs i recorda a la botiga si et va agradar.',
    },
    rank: {
      title: 'Classifica i col·lecciona',
      message:
        'Crea llistes de nivells per compartir i desbloqueja cartes quan tastis sabors nous.',
    },
    privacy: {
      title: 'Teu i només teu',
      message:
        'Sense compte, sense anuncis i també sense connexió. Comparteix només el que vulguis.',
    },
  },
});
