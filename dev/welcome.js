import qrcode from 'qrcode';
import { MEMBERS, emailOf } from './seed/content.js';

async function phoneLines({ lanAddress, appPort }) {
  if (!lanAddress) return ['On a phone       Join its network, and start without --localhost.', ''];
  const url = `exp://${lanAddress}:${appPort}`;
  const code = await qrcode.toString(url, { type: 'terminal', small: true });
  return [
    `On a phone       ${url}   in Expo Go, on the same network`,
    '',
    ...(process.stdout.isTTY ? code.split('\n') : []),
  ];
}

export async function welcome(options) {
  const logins = MEMBERS.map(
    (member) => `  ${emailOf(member).padEnd(20)}${member.displayName.padEnd(17)}${member.note}`,
  );
  const lines = [
    `In a browser     http://localhost:${options.appPort}`,
    `A second member  http://127.0.0.1:${options.appPort}`,
    `API              ${options.localApiUrl}`,
    ...(await phoneLines(options)),
    'Test logins (any other address makes a new member):',
    ...logins,
    '',
    'Sign-in codes appear here as they are sent. Ctrl-C stops everything.',
  ];
  return `\nAlcove is running.\n\n${lines.map((line) => line && `  ${line}`).join('\n')}\n`;
}
