import { writeFile } from 'node:fs/promises';
import { renderPages } from './render.js';

for (const [file, text] of await renderPages()) await writeFile(file, text);
