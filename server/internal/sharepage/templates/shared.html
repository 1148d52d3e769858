{{define "head" -}}
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="robots" content="noindex">
<title>{{.Title}} · Sipdex</title>
<meta name="description" content="{{.Description}}">
<meta property="og:site_name" content="Sipdex">
<meta property="og:type" content="website">
<meta property="og:title" content="{{.Title}}">
<meta property="og:description" content="{{.Description}}">
{{- end}}

{{/* These come last in the head, because some link crawlers read only the first kilobytes. */}}
{{define "assets" -}}
<link rel="icon" href="data:image/png;base64,{{.LogoData}}">
<style>{{.StyleSheet}}</style>
{{- end}}

{{define "header" -}}
<header>
  <img class="logo" src="data:image/png;base64,{{.LogoData}}" alt="">
  <span class="wordmark">Sipdex</span>
  <a class="button tonal" href="#get-app">{{.Text.GetApp}}</a>
</header>
{{- end}}

{{define "footer" -}}
<footer id="get-app">
  <div>
    <h2>{{.Text.PromotionTitle}}</h2>
    <p>{{.Text.PromotionText}}</p>
  </div>
  <div class="stores">
    {{- with .Links.AppStoreURL}}
    <a class="button" href="{{.}}">{{$.Text.GetForIPhone}}</a>
    {{- end}}
    {{- with .Links.PlayStoreURL}}
    <a class="button" href="{{.}}">{{$.Text.GetForAndroid}}</a>
    {{- end}}
    {{- if not (or .Links.AppStoreURL .Links.PlayStoreURL)}}
    <p class="hint">{{.Text.SearchStore}}</p>
    {{- end}}
  </div>
</footer>
{{- end}}
