<!doctype html>
<html lang="{{.Text.Language}}">
<head>
{{template "head" .}}
<meta property="og:url" content="{{.List.URL}}">
<meta property="og:image" content="{{.List.PreviewURL}}">
<meta property="og:image:type" content="image/jpeg">
<meta property="og:image:width" content="{{.PreviewWidth}}">
<meta property="og:image:height" content="{{.PreviewHeight}}">
<meta property="og:image:alt" content="{{.Text.PreviewDescription}}">
<meta name="twitter:card" content="summary_large_image">
<meta name="twitter:title" content="{{.Title}}">
<meta name="twitter:description" content="{{.Description}}">
<meta name="twitter:image" content="{{.List.PreviewURL}}">
<meta name="twitter:image:alt" content="{{.Text.PreviewDescription}}">
{{template "assets" .}}
</head>
<body>
{{template "header" .}}
<main>
  <h1 dir="auto">{{.Title}}</h1>
  <p>{{.Description}}</p>
  {{- /* Colors are SVG attributes, because the content security policy forbids style attributes. */}}
  {{- range .Rows}}
  <section class="tier" aria-label="{{printf $.Text.TierLabel .Letter}}">
    <h2><svg aria-hidden="true"><rect width="100%" height="100%" fill="{{.Color}}"/></svg><span>{{.Letter}}</span></h2>
    {{- if .Tiles}}
    <ol>
      {{- range .Tiles}}
      <li>
        <svg aria-hidden="true"><rect width="100%" height="100%" fill="{{.Color}}"/></svg>
        {{- if .ImageURL}}
        <img class="picture" src="{{.ImageURL}}" alt="" loading="lazy">
        {{- else}}
        <span class="picture" aria-hidden="true">{{.Initials}}</span>
        {{- end}}
        <span class="caption"><b dir="auto">{{.Name}}</b> <small dir="auto">{{.BrandName}}</small></span>
      </li>
      {{- end}}
    </ol>
    {{- else}}
    <p>{{$.Text.EmptyTier}}</p>
    {{- end}}
  </section>
  {{- end}}
</main>
{{template "footer" .}}
</body>
</html>
