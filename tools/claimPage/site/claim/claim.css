:root {
  color-scheme: light dark;
  font:
    1rem/1.5 'Open Sans',
    system-ui,
    sans-serif;
  color: light-dark(#1a1a1a, #ffffff);
  background: light-dark(#edf2ef, #1a1a1a);
}

main {
  display: grid;
  gap: 16px;
  max-width: 26rem;
  margin: 12vh auto 0;
  padding: 0 8px;
  text-align: center;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  line-height: 1.25;
}

h2 {
  margin-top: 24px;
  font-size: 1.125rem;
}

p {
  color: light-dark(#5c5f5e, #a0a0a0);
}

#cut {
  color: light-dark(#b3261e, #f97068);
}

.button {
  padding: 18px;
  border: 0;
  border-radius: 16px;
  font: inherit;
  font-weight: 700;
  color: inherit;
  background: light-dark(#ffffff, #262626);
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.7;
}

.main {
  color: #ffffff;
  background: #6155ac;
}
