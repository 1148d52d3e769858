<!doctype html>
<html lang="{{.Text.Language}}">
<head>
{{template "head" .}}
{{template "assets" .}}
</head>
<body>
{{template "header" .}}
<main class="error">
  <svg viewBox="0 0 240 168" aria-hidden="true">
    <g fill="none" stroke="#7A8794" stroke-width="2" stroke-dasharray="5 5">
      <rect x="52" y="6" width="40" height="40" rx="10"/>
      <rect x="100" y="6" width="40" height="40" rx="10"/>
      <rect x="52" y="64" width="40" height="40" rx="10"/>
      <rect x="100" y="64" width="40" height="40" rx="10"/>
      <rect x="148" y="64" width="40" height="40" rx="10"/>
      <rect x="52" y="122" width="40" height="40" rx="10"/>
    </g>
    <rect width="42" height="52" rx="12" fill="#FF8A8A"/>
    <rect y="58" width="42" height="52" rx="12" fill="#FFB870"/>
    <rect y="116" width="42" height="52" rx="12" fill="#FFE070"/>
    <rect x="172" y="4" width="58" height="58" rx="15" fill="#0A60B8" transform="rotate(12 201 33)"/>
    <g font-size="22" font-weight="800" text-anchor="middle" fill="#1F2933">
      <text x="21" y="34">S</text>
      <text x="21" y="92">A</text>
      <text x="21" y="150">B</text>
      <text x="201" y="45" font-size="34" fill="#FFFFFF" transform="rotate(12 201 33)">?</text>
    </g>
  </svg>
  <h1>{{.Title}}</h1>
  <p>{{.Description}}</p>
</main>
{{template "footer" .}}
</body>
</html>
