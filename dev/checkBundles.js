/** Exports the production app for iOS and Android, and checks what would go to the stores. */
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SHIPPED_APP, exportApp } from './expo.js';
import { MEMBERS, emailOf } from './seed/content.js';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTES = 6_000_000;
const API_URL = 'https://bundle-check.alcove.example';
const DEV_WORDS = [
  ...MEMBERS.flatMap((member) => [emailOf(member), member.displayName]),
  'alcoveDevices',
  'ALCOVE_API_URL',
  'Simulate screenshot',
];
/** Hermes has no compiler for Linux on Arm. */
const HAS_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

const isUnshipped = (source) =>
  !source.includes('node_modules/') && /(^|\/)(dev|test|bench|Backend)\//.test(source);

async function check(platform, file, mapFile) {
  const bundle = await fs.readFile(file);
  const { sources } = JSON.parse(await fs.readFile(mapFile, 'utf8'));
  // Hermes keeps a string that is not plain ASCII as UTF-16.
  const holds = (word) => bundle.includes(word) || bundle.includes(word, 0, 'utf16le');
  const form = HAS_BYTECODE ? 'bytecode' : 'JavaScript';
  console.log(
    `${platform}: ${(bundle.length / 1e6).toFixed(2)} MB of ${form}, ${sources.length} modules`,
  );

  return [
    bundle.length > MAX_BYTES && `is over ${MAX_BYTES / 1e6} MB`,
    !holds(API_URL) && 'does not hold EXPO_PUBLIC_API_URL',
    !sources.some((source) => source.endsWith('App.jsx')) && 'does not hold the app',
    ...sources.filter(isUnshipped).map((source) => `holds ${source}`),
    ...DEV_WORDS.filter(holds).map((word) => `holds "${word}"`),
  ]
    .filter(Boolean)
    .map((fault) => `The ${platform} bundle ${fault}.`);
}

const scratch = await fs.mkdtemp(join(tmpdir(), 'alcove-bundles-'));

/** Resolves to a function that gives the path of a platform's bundle. */
async function build(name, ...flags) {
  const folder = join(scratch, name);
  const args = [...PLATFORMS.flatMap((platform) => ['--platform', platform]), ...flags];
  if (!HAS_BYTECODE) args.push('--no-bytecode');
  // Metro caches code with the address inlined, in TMPDIR. A real build must never reuse this one's.
  await exportApp(SHIPPED_APP, folder, args, { EXPO_PUBLIC_API_URL: API_URL, TMPDIR: scratch });
  const { fileMetadata } = JSON.parse(await fs.readFile(join(folder, 'metadata.json'), 'utf8'));
  return (platform) => join(folder, fileMetadata[platform].bundle);
}

try {
  // A source map takes the line tables out of a bundle, so that export only names the modules.
  const plain = await build('plain');
  const mapped = await build('mapped', '--source-maps');
  for (const platform of PLATFORMS) {
    for (const fault of await check(platform, plain(platform), `${mapped(platform)}.map`)) {
      console.error(fault);
      process.exitCode = 1;
    }
  }
} finally {
  await fs.rm(scratch, { recursive: true, force: true });
}
