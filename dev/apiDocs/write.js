import { writeFile } from 'node:fs/promises';
import { API_PAGE, renderPage } from './render.js';

await writeFile(API_PAGE, await renderPage());
