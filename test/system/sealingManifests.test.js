import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { LIMITS } from '@alcove/common/limits.js';
import { openManifest as openAsOperator } from '../../Backend/src/core/unsealing.js';
import { crypto } from '../../dev/node/crypto.js';
import { openManifest, sealManifest } from '../../Frontend/src/services/media/manifest.js';
import { createSealer } from '../../Frontend/src/services/media/sealing.js';

const post = { postId: randomUUID(), key: await crypto.newKey() };

const item = (fields) => ({ id: randomUUID(), order: 0, ...fields });
const text = (fields) => item({ kind: 'text', text: 'Hej 👋🏽 مرحبا', bgColor: 'plum', ...fields });
const file = (kind, mime) => (fields) => item({ kind, mime, mediaKey: randomUUID(), ...fields });
const photo = file('photo', 'image/jpeg');
const voice = file('voice', 'audio/mp4');

async function sealText(json) {
  const sealer = await createSealer(crypto, post, 'manifest');
  return Buffer.from(await sealer.seal(Buffer.from(json), 0, true)).toString('base64');
}

const openText = async (json) => openManifest(crypto, post, await sealText(json));
const openItems = (items) => openText(JSON.stringify({ version: 1, items }));

describe('manifests', () => {
  it('give their items in order, without local names or unknown fields', async () => {
    const [first, second] = [text(), photo({ order: 1 })];
    const planted = { file: '../../alcove.db', previewFile: 'other.jpg', addedLater: true };
    assert.deepEqual(await openItems([{ ...second, ...planted }, first]), [first, second]);
  });

  it('fit the size limit with the longest possible post', async () => {
    const longest = () => text({ text: '\u0001'.repeat(LIMITS.postText) });
    const items = Array.from({ length: LIMITS.itemsPerPost }, longest);
    const sealed = await sealManifest(crypto, post, items);
    assert.ok(Buffer.byteLength(sealed, 'base64') <= LIMITS.manifestBytes);
    assert.deepEqual(await openManifest(crypto, post, sealed), items);
  });

  it('open only under their own post and key', async () => {
    const sealed = await sealManifest(crypto, post, [text()]);
    for (const other of [{ postId: randomUUID() }, { key: await crypto.newKey() }, { key: null }]) {
      assert.equal(await openManifest(crypto, { ...post, ...other }, sealed), null);
    }
    for (const broken of ['', '!', sealed.slice(0, -4), undefined]) {
      assert.equal(await openManifest(crypto, post, broken), null);
    }
  });

  it('are refused when they are not a version 1 list', async () => {
    const later = JSON.stringify({ version: 2, items: [text()] });
    for (const json of ['', '{', 'null', '[]', '{"version":1}', later, '['.repeat(100_000)]) {
      assert.equal(await openText(json), null);
    }
  });

  it('open for the operator despite stray fields that a phone drops', async () => {
    const items = [text({ mediaKey: null }), photo({ text: 0 }), voice({ previewKey: 'none' })];
    const sealed = await sealText(JSON.stringify({ version: 1, items }));
    const contents = (opened) => opened?.map((each) => each.text ?? each.mediaKey);
    const expected = [items[0].text, items[1].mediaKey, items[2].mediaKey];
    assert.deepEqual(contents(await openManifest(crypto, post, sealed)), expected);
    assert.deepEqual(contents(openAsOperator(post, sealed)), expected);
  });

  it('are neither opened nor sealed with an item that breaks a rule', async () => {
    const twice = randomUUID();
    for (const [fault, items] of Object.entries({
      'no items': [],
      'too many items': Array.from({ length: 11 }, () => text()),
      'a null item': [null],
      'an unknown kind': [text({ kind: 'link' })],
      'text that is not text': [text({ text: { length: 1 } })],
      'too much text': [text({ text: 'a'.repeat(2001) })],
      'an unknown colour': [text({ bgColor: 'constructor' })],
      'a repeated id': [text({ id: twice }), text({ id: twice })],
      'one file in two roles': [photo({ mediaKey: twice, previewKey: twice })],
      'no file': [photo({ mediaKey: undefined })],
      'a path for a key': [photo({ mediaKey: '../users/me' })],
      'a type that is not allowed': [photo({ mime: 'image/svg+xml' })],
      'a type of another kind': [voice({ mime: 'video/mp4' })],
      'an absurd width': [photo({ width: 1e9 })],
      'a placeholder that is an address': [photo({ placeholder: 'https://example.com/a.jpg' })],
      'a huge placeholder': [photo({ placeholder: 'AAAA'.repeat(751) })],
      'a negative duration': [voice({ durationSec: -1 })],
      'a huge waveform': [voice({ waveform: Array(65).fill(1) })],
    })) {
      assert.equal(await openItems(items), null, fault);
      await assert.rejects(sealManifest(crypto, post, items), { code: 'unshareable' }, fault);
    }
  });
});
