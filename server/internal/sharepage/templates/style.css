:root {
  --background: #ffffff;
  --surface: #f3f5f8;
  --text: #1f2933;
  --secondary-text: #55636f;
  --primary: #0a60b8;
  --on-primary: #ffffff;
  --primary-container: #d5e6fa;
  --on-primary-container: #0b2a4a;
  --caption-background: #ffffff80;
  --tint-opacity: 0.18;
  --tile-width: 4.25rem;
  --gap: 5px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1017;
    --surface: #131c27;
    --text: #e5eaf0;
    --secondary-text: #a9b4c0;
    --primary: #9ccaff;
    --on-primary: #001529;
    --primary-container: #1e3550;
    --on-primary-container: #d6e4ff;
    --caption-background: #0b101766;
    --tint-opacity: 0.24;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 62rem;
  min-height: 100dvh;
  margin: auto;
  padding: 12px 16px 24px;
  background: var(--background);
  color: var(--text);
  font-family: -apple-system, Roboto, 'Segoe UI', Arial, sans-serif;
  font-size: 0.9375rem;
  line-height: 1.4;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}

main {
  flex: 1;
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

p {
  color: var(--secondary-text);
}

h1 + p {
  margin: 4px 0 16px;
}

.logo {
  width: 36px;
  height: 36px;
  border-radius: 9px;
}

.wordmark {
  margin-right: auto;
  color: var(--primary);
  font-size: 1.1875rem;
  font-weight: 800;
}

.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 8px 24px;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.button.tonal {
  min-height: 44px;
  padding: 8px 16px;
  border-radius: 22px;
  background: var(--primary-container);
  color: var(--on-primary-container);
}

.button:hover,
.button:active {
  opacity: 0.85;
}

.button:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.tier {
  display: grid;
  grid-template-columns: 2.75rem 1fr;
  min-height: 56px;
  margin-top: 6px;
  overflow: hidden;
  border-radius: 14px;
  background: var(--surface);
}

.tier svg {
  position: absolute;
  z-index: -1;
  width: 100%;
  height: 100%;
}

.tier h2,
.tier li {
  position: relative;
  display: grid;
  isolation: isolate;
}

.tier h2 {
  place-items: center;
  color: #1f2933;
  font-size: 1.5rem;
  font-weight: 800;
}

.tier p {
  align-self: center;
  padding: 0 14px;
  font-size: 0.8125rem;
}

.tier ol {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(var(--tile-width), 1fr));
  gap: var(--gap);
  padding: var(--gap);
  list-style: none;
}

.tier li {
  grid-template: auto 1fr / 100%;
  overflow: hidden;
  border-radius: 10px;
  background: var(--background);
}

.tier li svg {
  opacity: var(--tint-opacity);
}

.picture {
  display: grid;
  place-items: center;
  width: 100%;
  aspect-ratio: 1;
  padding: 2px;
  overflow: hidden;
  object-fit: contain;
  color: var(--primary);
  font-size: 1.5rem;
  font-weight: 800;
}

.caption {
  display: grid;
  align-content: center;
  padding: 4px 2px;
  background: var(--caption-background);
  font-size: 0.6875rem;
  line-height: 1.2;
  text-align: center;
}

.caption > * {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: normal;
  text-overflow: ellipsis;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.caption small {
  color: var(--secondary-text);
  font-size: 0.92em;
  -webkit-line-clamp: 1;
}

.error {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
  padding: 24px 0;
  text-align: center;
  text-wrap: balance;
}

.error svg {
  width: 220px;
  margin-bottom: 24px;
}

.error p {
  max-width: 26rem;
}

footer,
.stores {
  display: grid;
  gap: 8px;
}

footer {
  gap: 16px;
  padding: 20px;
  border-radius: 16px;
  background: var(--surface);
}

footer h2 {
  margin-bottom: 2px;
  font-size: 1.0625rem;
}

.hint {
  color: var(--text);
  font-weight: 700;
}

@media (min-width: 48rem) {
  :root {
    --tile-width: 6.25rem;
    --gap: 8px;
  }

  body {
    gap: 32px;
    padding: 24px 32px 40px;
  }

  h1 {
    font-size: 2.5rem;
  }

  .tier {
    grid-template-columns: 5rem 1fr;
    margin-top: 8px;
    border-radius: 18px;
  }

  .tier h2,
  .picture {
    font-size: 2.125rem;
  }

  .caption {
    padding: 6px;
    font-size: 0.8125rem;
  }

  footer {
    grid-template-columns: 1fr auto;
    align-items: center;
    padding: 24px;
  }

  .stores {
    grid-auto-flow: column;
  }
}
