body {
  display: grid;
  min-height: 100dvh;
  margin: 0;
  place-items: center;
  color: #a9b1bd;
  background: #0b0d10;
  color-scheme: dark;
  font:
    1rem/1.5 system-ui,
    sans-serif;
  text-align: center;
}

main {
  max-width: 20rem;
  margin: 1rem;
  padding: 2rem 1.5rem;
  border: 1px solid #2a2f38;
  border-radius: 1.25rem;
  background: #15181d;
}

h1 {
  margin: 0.25rem 0 1.5rem;
  color: #f4f6f8;
  font-size: 1.625rem;
  line-height: 1.2;
  text-wrap: balance;
}

p {
  margin: 1.25rem 0 0;
}

.brand {
  margin: 0;
  color: #4adeb0;
  font-weight: 600;
}

a:not([hidden]) {
  display: block;
  padding: 0.875rem;
  border-radius: 0.875rem;
  color: #0b0d10;
  background: #4adeb0;
  font-weight: 600;
  text-decoration: none;
}

a:active {
  opacity: 0.8;
}
