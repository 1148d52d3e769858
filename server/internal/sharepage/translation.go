package sharepage

import (
	"net/http"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

// translation is the text of the pages in one language. The translations are model-written, and
// use the terms of the app's src/i18n/messages.
type translation struct {
	Language language.Tag
	// OneFlavor and OtherFlavors are the two plural forms that all five languages have.
	OneFlavor, OtherFlavors string
	// TierLabel takes the tier's letter.
	TierLabel, EmptyTier, PreviewDescription string
	GetApp, GetForIPhone, GetForAndroid      string
	PromotionTitle, PromotionText            string
	// SearchStore replaces the store buttons if there are no links.
	SearchStore                              string
	NotFoundTitle, NotFoundDescription       string
	UnavailableTitle, UnavailableDescription string
}

// The first translation is the default.
var translations = []translation{
	{
		Language:               language.English,
		OneFlavor:              "%d flavor ranked",
		OtherFlavors:           "%d flavors ranked",
		TierLabel:              "%s tier",
		EmptyTier:              "No flavors",
		PreviewDescription:     "Drink flavors ranked in tiers from S to F",
		GetApp:                 "Get the app",
		GetForIPhone:           "Get the app for iPhone",
		GetForAndroid:          "Get the app for Android",
		PromotionTitle:         "Make your own tier list",
		PromotionText:          "Scan, rate and collect drink flavors with Sipdex. No account needed.",
		SearchStore:            "Look for “Sipdex” in your phone’s app store.",
		NotFoundTitle:          "This list isn’t available",
		NotFoundDescription:    "It’s no longer shared, or the link is incomplete. Ask for a new link.",
		UnavailableTitle:       "Couldn’t load this list",
		UnavailableDescription: "The problem is on our side. Reload this page in a minute.",
	},
	{
		Language:               language.German,
		OneFlavor:              "%d Sorte im Ranking",
		OtherFlavors:           "%d Sorten im Ranking",
		TierLabel:              "Stufe %s",
		EmptyTier:              "Keine Sorten",
		PreviewDescription:     "Getränkesorten in Stufen von S bis F",
		GetApp:                 "App holen",
		GetForIPhone:           "App fürs iPhone holen",
		GetForAndroid:          "App für Android holen",
		PromotionTitle:         "Erstelle deine eigene Tierliste",
		PromotionText:          "Scanne, bewerte und sammle Getränkesorten mit Sipdex. Ganz ohne Konto.",
		SearchStore:            "Suche im App-Store deines Handys nach „Sipdex“.",
		NotFoundTitle:          "Diese Liste ist nicht verfügbar",
		NotFoundDescription:    "Sie wird nicht mehr geteilt, oder der Link ist unvollständig. Frag nach einem neuen Link.",
		UnavailableTitle:       "Liste nicht geladen",
		UnavailableDescription: "Das Problem liegt bei uns. Lade die Seite in einer Minute neu.",
	},
	{
		Language:               language.Spanish,
		OneFlavor:              "%d sabor clasificado",
		OtherFlavors:           "%d sabores clasificados",
		TierLabel:              "Nivel %s",
		EmptyTier:              "Sin sabores",
		PreviewDescription:     "Sabores de bebidas clasificados en niveles de la S a la F",
		GetApp:                 "Descargar la app",
		GetForIPhone:           "Descargar la app para iPhone",
		GetForAndroid:          "Descargar la app para Android",
		PromotionTitle:         "Crea tu propia lista de niveles",
		PromotionText:          "Escanea, puntúa y colecciona sabores de bebidas con Sipdex. Sin crear una cuenta.",
		SearchStore:            "Busca «Sipdex» en la tienda de apps de tu móvil.",
		NotFoundTitle:          "Esta lista no está disponible",
		NotFoundDescription:    "Ya no se comparte o el enlace está incompleto. Pide un enlace nuevo.",
		UnavailableTitle:       "No se pudo cargar la lista",
		UnavailableDescription: "El problema es nuestro. Vuelve a cargar la página en un minuto.",
	},
	{
		Language:               language.Dutch,
		OneFlavor:              "%d smaak gerangschikt",
		OtherFlavors:           "%d smaken gerangschikt",
		TierLabel:              "Tier %s",
		EmptyTier:              "Geen smaken",
		PreviewDescription:     "Dranksmaken gerangschikt in tiers van S tot F",
		GetApp:                 "Download de app",
		GetForIPhone:           "Download de app voor iPhone",
		GetForAndroid:          "Download de app voor Android",
		PromotionTitle:         "Maak je eigen tierlijst",
		PromotionText:          "Scan, beoordeel en verzamel dranksmaken met Sipdex. Geen account nodig.",
		SearchStore:            "Zoek naar ‘Sipdex’ in de appstore van je telefoon.",
		NotFoundTitle:          "Deze lijst is niet beschikbaar",
		NotFoundDescription:    "Hij wordt niet meer gedeeld, of de link is onvolledig. Vraag om een nieuwe link.",
		UnavailableTitle:       "Lijst laden is niet gelukt",
		UnavailableDescription: "Het probleem ligt bij ons. Laad deze pagina over een minuut opnieuw.",
	},
	{
		Language:               language.Catalan,
		OneFlavor:              "%d sabor classificat",
		OtherFlavors:           "%d sabors classificats",
		TierLabel:              "Nivell %s",
		EmptyTier:              "Cap sabor",
		PreviewDescription:     "Sabors de begudes classificats en nivells de la S a la F",
		GetApp:                 "Baixa l’app",
		GetForIPhone:           "Baixa l’app per a iPhone",
		GetForAndroid:          "Baixa l’app per a Android",
		PromotionTitle:         "Crea la teva llista de nivells",
		PromotionText:          "Escaneja, puntua i col·lecciona sabors de begudes amb Sipdex. Sense crear cap compte.",
		SearchStore:            "Cerca «Sipdex» a la botiga d’apps del teu mòbil.",
		NotFoundTitle:          "Aquesta llista no està disponible",
		NotFoundDescription:    "Ja no es comparteix o l’enllaç és incomplet. Demana’n un de nou.",
		UnavailableTitle:       "No s’ha pogut carregar la llista",
		UnavailableDescription: "El problema és nostre. Torna a carregar la pàgina d’aquí a un minut.",
	},
}

var languageMatcher = createLanguageMatcher()

func createLanguageMatcher() language.Matcher {
	tags := make([]language.Tag, len(translations))
	for index := range translations {
		tags[index] = translations[index].Language
	}
	return language.NewMatcher(tags)
}

func selectTranslation(request *http.Request) *translation {
	// Browsers send far less. The limit bounds the time that matching takes.
	const maxHeaderLength = 256
	header := request.Header.Get("Accept-Language")
	_, index := language.MatchStrings(languageMatcher, header[:min(len(header), maxHeaderLength)])
	return &translations[index]
}

func (t *translation) formatFlavorCount(count int) string {
	format := t.OtherFlavors
	if count == 1 {
		format = t.OneFlavor
	}
	return message.NewPrinter(t.Language).Sprintf(format, count)
}
