import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { APP_SCHEME } from '@alcove/common/names.js';

const STYLE = readFileSync(new URL('page.css', import.meta.url), 'utf8');

export const CONTENT_POLICY = [
  `default-src 'none'`,
  `style-src 'sha256-${hash('sha256', STYLE, 'base64')}'`,
  `font-src 'self'`,
  `frame-ancestors 'none'`,
].join('; ');

const MARK = `<svg width="56" height="64" viewBox="0 0 56 64" role="img" aria-label="Alcove">
  <path d="M4 61V28a24 24 0 0 1 48 0v33" fill="none" stroke="#eaeaf0" stroke-width="5" stroke-linecap="round"/>
  <circle cx="28" cy="44" r="9" fill="currentColor"/>
</svg>`;

const storeLink = (url, label) =>
  url ? `<a href="${url.replace(/[&"]/g, (mark) => `&#${mark.charCodeAt(0)};`)}">${label}</a>` : '';

const invitation = (token, { iosAppUrl, androidAppUrl }) => `
  <h1>A friend invited you to Alcove</h1>
  <p>Capture a moment, keep it to yourself, or show it to just the people you choose.</p>
  <a class="button" href="${APP_SCHEME}://invite/${token}">Open in Alcove</a>
  <section>
    <h2>Don’t have the app yet?</h2>
    <p>Install Alcove on your phone, then open this link again to send your friend a request.</p>
    ${storeLink(iosAppUrl, 'Get it for iPhone')} ${storeLink(androidAppUrl, 'Get it for Android')}
  </section>`;

const DEAD_LINK = `
  <h1>This invite no longer works</h1>
  <p>It may have been reset, or cut short when it was copied. Ask your friend for a new link.</p>`;

/** `token` is a live invite token, or null. */
export const invitePage = (token, settings) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="theme-color" content="#0b0f18">
<title>An invite to Alcove</title>
<style>${STYLE}</style>
<main>${MARK}${token ? invitation(token, settings) : DEAD_LINK}</main>
</html>`;
