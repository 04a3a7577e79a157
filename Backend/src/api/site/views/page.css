@font-face {
  font-family: Title;
  src: url(../fonts/title.ttf);
  font-weight: 700;
  font-display: swap;
}
@font-face {
  font-family: Text;
  src: url(../fonts/text.ttf);
  font-display: swap;
}
@font-face {
  font-family: Text;
  src: url(../fonts/strong.ttf);
  font-weight: 700;
  font-display: swap;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 32px 24px;
  background: #0b0f18;
  color: #eaeaf0;
  color-scheme: dark;
  font:
    1.0625rem/1.5 Text,
    system-ui,
    sans-serif;
  text-align: center;
}

main {
  display: grid;
  gap: 24px;
  width: 100%;
  max-width: 400px;
}
svg {
  margin: auto;
  color: #ff634a;
}
h1 {
  font:
    700 2.125rem/1.15 Title,
    Georgia,
    serif;
  text-wrap: balance;
}
h2 {
  font-size: 1em;
}
p {
  color: #9a9aa3;
}
a {
  display: grid;
  place-items: center;
  min-height: 44px;
  color: #ff634a;
  font-weight: 700;
}
a:active {
  opacity: 0.7;
}

.button {
  min-height: 54px;
  border-radius: 16px;
  background: #ff634a;
  color: #0b0f18;
  text-decoration: none;
}

section {
  display: grid;
  gap: 4px;
  padding: 16px;
  border: 1px solid #ffffff0f;
  border-radius: 20px;
  background: #151924;
  font-size: 0.9375rem;
}
