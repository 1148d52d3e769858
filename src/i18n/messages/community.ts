import { defineMessages } from '../define-messages';

export const community = defineMessages({
  en: {
    title: 'Community',
    subtitle: 'Share scores and barcodes anonymously',
    optOutPending:
      'Deletion pending. Your shared scores are removed as soon as the server can be reached.',
    statsTitle: 'Usage statistics',
    statsSubtitle: 'Anonymous, stored in the EU',
    optInTitle: 'Share with the community?',
    optInScores_one: 'Your existing score will be shared anonymously.',
    optInScores_other: 'Your {{count, number}} existing scores will be shared anonymously.',
    optInBarcodes_one: 'The barcode you assigned will be suggested for the catalog.',
    optInBarcodes_other:
      'The {{count, number}} barcodes you assigned will be suggested for the catalog.',
    optInPrivacy:
      'Notes and custom flavors stay private. Turn it off at any time to delete what you shared.',
    optInConfirm: 'Turn on and share',
    averageLabel: 'Community average {{average}}',
    ratingCount_one: '{{count, number}} rating',
    ratingCount_other: '{{count, number}} ratings',
  },
  de: {
    title: 'Community',
    subtitle: 'Wertungen und Barcodes anonym teilen',
    optOutPending:
      'Löschung ausstehend. Deine geteilten Wertungen werden entfernt, sobald der Server erreichbar ist.',
    statsTitle: 'Nutzungsstatistik',
    statsSubtitle: 'Anonym, in der EU gespeichert',
    optInTitle: 'Mit der Community teilen?',
    optInScores_one: 'Deine bisherige Wertung wird anonym geteilt.',
    optInScores_other: 'Deine {{count, number}} bisherigen Wertungen werden anonym geteilt.',
    optInBarcodes_one: 'Dein zugeordneter Barcode wird für den Katalog vorgeschlagen.',
    optInBarcodes_other:
      'Deine {{count, number}} zugeordneten Barcodes werden für den Katalog vorgeschlagen.',
    optInPrivacy:
      'Notizen und eigene Sorten bleiben privat. Wenn du die Community ausschaltest, wird alles Geteilte gelöscht.',
    optInConfirm: 'Einschalten und teilen',
    averageLabel: 'Community-Durchschnitt {{average}}',
    ratingCount_one: '{{count, number}} Bewertung',
    ratingCount_other: '{{count, number}} Bewertungen',
  },
  es: {
    title: 'Comunidad',
    subtitle: 'Comparte puntuaciones y códigos de forma anónima',
    optOutPending:
      'Borrado pendiente. Tus puntuaciones compartidas se eliminarán en cuanto haya conexión con el servidor.',
    statsTitle: 'Estadísticas de uso',
    statsSubtitle: 'Anónimas, guardadas en la UE',
    optInTitle: '¿Compartir con la comunidad?',
    optInScores_one: 'Se compartirá tu puntuación actual de forma anónima.',
    optInScores_other:
      'Se compartirán tus {{count, number}} puntuaciones actuales de forma anónima.',
    optInBarcodes_one: 'El código que asignaste se propondrá para el catálogo.',
    optInBarcodes_other:
      'Los {{count, number}} códigos que asignaste se propondrán para el catálogo.',
    optInPrivacy:
      'Las notas y los sabores propios siguen siendo privados. Desactívala cuando quieras para borrar lo compartido.',
    optInConfirm: 'Activar y compartir',
    averageLabel: 'Media de la comunidad {{average}}',
    ratingCount_one: '{{count, number}} valoración',
    ratingCount_other: '{{count, number}} valoraciones',
  },
  nl: {
    title: 'Community',
    subtitle: 'Deel scores en barcodes anoniem',
    optOutPending:
      'Nog niet verwijderd. Je gedeelde scores worden gewist zodra de server bereikbaar is.',
    statsTitle: 'Gebruiksstatistieken',
    statsSubtitle: 'Anoniem, opgeslagen in de EU',
    optInTitle: 'Delen met de community?',
    optInScores_one: 'Je bestaande score wordt anoniem gedeeld.',
    optInScores_other: 'Je {{count, number}} bestaande scores worden anoniem gedeeld.',
    optInBarcodes_one: 'De barcode die je hebt gekoppeld, wordt voorgesteld voor de catalogus.',
    optInBarcodes_other:
      'De {{count, number}} barcodes die je hebt gekoppeld, worden voorgesteld voor de catalogus.',
    optInPrivacy:
      'Notities en eigen smaken blijven privé. Zet het uit wanneer je wilt om alles wat je deelde te wissen.',
    optInConfirm: 'Aanzetten en delen',
    averageLabel: 'Communitygemiddelde {{average}}',
    ratingCount_one: '{{count, number}} beoordeling',
    ratingCount_other: '{{count, number}} beoordelingen',
  },
  ca: {
    title: 'Comunitat',
    subtitle: 'Comparteix puntuacions i codis de manera anònima',
    optOutPending:
      'Supressió pendent. Les puntuacions compartides s’eliminaran quan hi hagi connexió amb el servidor.',
    statsTitle: 'Estadístiques d’ús',
    statsSubtitle: 'Anònimes, desades a la UE',
    optInTitle: 'Vols compartir amb la comunitat?',
    optInScores_one: 'Es compartirà la teva puntuació actual de manera anònima.',
    optInScores_other:
      'Es compartiran les teves {{count, number}} puntuacions actuals de manera anònima.',
    optInBarcodes_one: 'El codi que has assignat es proposarà per al catàleg.',
    optInBarcodes_other:
      'Els {{count, number}} codis que has assignat es proposaran per al catàleg.',
    optInPrivacy:
      'Les notes i els sabors propis continuen sent privats. Desactiva-la quan vulguis per esborrar el que has compartit.',
    optInConfirm: 'Activa i comparteix',
    averageLabel: 'Mitjana de la comunitat {{average}}',
    ratingCount_one: '{{count, number}} valoració',
    ratingCount_other: '{{count, number}} valoracions',
  },
});
