import { defineMessages } from '../define-messages';

export const more = defineMessages({
  en: {
    language: 'Language',
    systemLanguage: 'System ({{language}})',
    appearance: 'Appearance',
    appearances: { system: 'System', light: 'Light', dark: 'Dark' },
    backup: 'Backup and export',
    showIntroduction: 'Show introduction again',
    about: 'About',
    version: 'Version {{version}}',
    tagline: 'Scan, rate, collect and rank drink flavors.',
    privacy: {
      title: 'Privacy',
      records:
        'Your ratings, notes, lists and photos stay on your device. Sync copies them, without photos, to your own iCloud or Google Drive. There is no account, no advertising and no tracking.',
      sharing:
        'Community shares your scores and barcodes under a random key. Usage statistics count features, with no identifier, in the EU. Both are off until you switch them on. A tier list becomes public only when you share its link.',
      scanner:
        'On Android, barcodes are read by Google’s ML Kit, which sends Google its own performance metrics.',
    },
    credits: {
      title: 'Credits',
      barcodes:
        'Some barcodes come from Open Food Facts and its contributors, under the Open Database License 1.0.',
      pictures:
        'Illustrations use Microsoft’s Fluent Emoji (MIT License). Icons are Material Design Icons by Pictogrammers (Apache License 2.0). Text in pictures uses Inter, Noto and IBM Plex (SIL Open Font License).',
      brands:
        'Brand names belong to their owners. Sipdex is not affiliated with them, and its artwork does not show real packaging.',
    },
  },
  de: {
    language: 'Sprache',
    systemLanguage: 'System ({{language}})',
    appearance: 'Darstellung',
    appearances: { system: 'System', light: 'Hell', dark: 'Dunkel' },
    backup: 'Sichern und exportieren',
    showIntroduction: 'Einführung erneut anzeigen',
    about: 'Über Sipdex',
    version: 'Version {{version}}',
    tagline: 'Getränkesorten scannen, bewerten, sammeln und einstufen.',
    privacy: {
      title: 'Datenschutz',
      records:
        'Deine Bewertungen, Notizen, Listen und Fotos bleiben auf deinem Gerät. Die Synchronisierung kopiert sie, ohne Fotos, in deine eigene iCloud oder dein Google Drive. Es gibt kein Konto, keine Werbung und kein Tracking.',
      sharing:
        'Die Community erhält deine Wertungen und Barcodes unter einem zufälligen Schlüssel. Die Nutzungsstatistik zählt Funktionen, ohne Kennung und in der EU. Beides bleibt aus, bis du es einschaltest. Eine Tierliste wird erst öffentlich, wenn du ihren Link teilst.',
      scanner:
        'Unter Android liest Googles ML Kit die Barcodes und sendet dabei eigene Leistungsdaten an Google.',
    },
    credits: {
      title: 'Quellen',
      barcodes:
        'Einige Barcodes stammen von Open Food Facts und seinen Mitwirkenden, unter der Open Database License 1.0.',
      pictures:
        'Die Illustrationen nutzen Microsofts Fluent Emoji (MIT-Lizenz). Die Symbole sind Material Design Icons von Pictogrammers (Apache-Lizenz 2.0). Text in Bildern nutzt Inter, Noto und IBM Plex (SIL Open Font License).',
      brands:
        'Markennamen gehören ihren Inhabern. Sipdex ist nicht mit ihnen verbunden, und die Bilder zeigen keine echten Verpackungen.',
    },
  },
  es: {
    language: 'Idioma',
    systemLanguage: 'Sistema ({{language}})',
    appearance: 'Apariencia',
    appearances: { system: 'Sistema', light: 'Clara', dark: 'Oscura' },
    backup: 'Copia y exportación',
    showIntroduction: 'Volver a ver la introducción',
    about: 'Acerca de',
    version: 'Versión {{version}}',
    tagline: 'Escanea, valora, colecciona y clasifica sabores de bebidas.',
    privacy: {
      title: 'Privacidad',
      records:
        'Tus valoraciones, notas, listas y fotos se quedan en tu dispositivo. La sincronización las copia, sin las fotos, a tu propio iCloud o Google Drive. No hay cuenta, publicidad ni rastreo.',
      sharing:
        'La comunidad recibe tus puntuaciones y códigos de barras con una clave aleatoria. Las estadísticas de uso cuentan funciones, sin identificador y en la UE. Ambas están desactivadas hasta que las actives. Una lista solo se hace pública cuando compartes su enlace.',
      scanner:
        'En Android, los códigos los lee ML Kit de Google, que envía a Google sus propias métricas de rendimiento.',
    },
    credits: {
      title: 'Créditos',
      barcodes:
        'Algunos códigos de barras proceden de Open Food Facts y sus colaboradores, bajo la Open Database License 1.0.',
      pictures:
        'Las ilustraciones usan Fluent Emoji de Microsoft (licencia MIT). Los iconos son Material Design Icons de Pictogrammers (licencia Apache 2.0). El texto de las imágenes usa Inter, Noto e IBM Plex (SIL Open Font License).',
      brands:
        'Las marcas pertenecen a sus titulares. Sipdex no está vinculado a ellos y sus imágenes no muestran envases reales.',
    },
  },
  nl: {
    language: 'Taal',
    systemLanguage: 'Systeem ({{language}})',
    appearance: 'Weergave',
    appearances: { system: 'Systeem', light: 'Licht', dark: 'Donker' },
    backup: 'Back-up en export',
    showIntroduction: 'Introductie opnieuw tonen',
    about: 'Over Sipdex',
    version: 'Versie {{version}}',
    tagline: 'Scan, beoordeel, verzamel en rangschik smaken van drankjes.',
    privacy: {
      title: 'Privacy',
      records:
        'Je beoordelingen, notities, lijsten en foto’s blijven op je apparaat. Synchronisatie kopieert ze, zonder foto’s, naar je eigen iCloud of Google Drive. Er is geen account, geen reclame en geen tracking.',
      sharing:
        'De community krijgt je scores en barcodes onder een willekeurige sleutel. Gebruiksstatistieken tellen functies, zonder kenmerk en in de EU. Beide staan uit tot jij ze aanzet. Een tierlijst wordt pas openbaar als je de link deelt.',
      scanner:
        'Op Android leest Googles ML Kit de barcodes, dat eigen prestatiegegevens naar Google stuurt.',
    },
    credits: {
      title: 'Bronnen',
      barcodes:
        'Sommige barcodes komen van Open Food Facts en zijn bijdragers, onder de Open Database License 1.0.',
      pictures:
        'De illustraties gebruiken Fluent Emoji van Microsoft (MIT-licentie). De pictogrammen zijn Material Design Icons van Pictogrammers (Apache-licentie 2.0). Tekst in afbeeldingen gebruikt Inter, Noto en IBM Plex (SIL Open Font License).',
      brands:
        'Merknamen zijn van hun eigenaren. Sipdex is niet aan hen verbonden en de afbeeldingen tonen geen echte verpakkingen.',
    },
  },
  ca: {
    language: 'Idioma',
    systemLanguage: 'Sistema ({{language}})',
    appearance: 'Aparença',
    appearances: { system: 'Sistema', light: 'Clara', dark: 'Fosca' },
    backup: 'Còpia i exportació',
    showIntroduction: 'Torna a mostrar la introducció',
    about: 'Quant a Sipdex',
    version: 'Versió {{version}}',
    tagline: 'Escaneja, valora, col·lecciona i classifica sabors de begudes.',
    privacy: {
      title: 'Privadesa',
      records:
        'Les teves valoracions, notes, llistes i fotos es queden al teu dispositiu. La sincronització les copia, sense les fotos, al teu iCloud o Google Drive. No hi ha compte, publicitat ni seguiment.',
      sharing:
        'La comunitat rep les teves puntuacions i codis de barres amb una clau aleatòria. Les estadístiques d’ús compten funcions, sense identificador i a la UE. Totes dues estan desactivades fins que les activis. Una llista només es fa pública quan en comparteixes l’enllaç.',
      scanner:
        'A Android, els codis els llegeix ML Kit de Google, que envia a Google les seves pròpies mètriques de rendiment.',
    },
    credits: {
      title: 'Crèdits',
      barcodes:
        'Alguns codis de barres provenen d’Open Food Facts i dels seus col·laboradors, sota l’Open Database License 1.0.',
      pictures:
        'Les il·lustracions fan servir Fluent Emoji de Microsoft (llicència MIT). Les icones són Material Design Icons de Pictogrammers (llicència Apache 2.0). El text de les imatges fa servir Inter, Noto i IBM Plex (SIL Open Font License).',
      brands:
        'Les marques pertanyen als seus titulars. Sipdex no hi està vinculat i les seves imatges no mostren envasos reals.',
    },
  },
});
