import { readFile } from 'node:fs/promises';

const FONTS = {
  'title.ttf': '@expo-google-fonts/playfair-display/700Bold/PlayfairDisplay_700Bold.ttf',
  'text.ttf': '@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf',
  'strong.ttf': '@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf',
};

/** The app's typefaces, served from here so that a visitor's browser calls no one else. */
export default async function fontRoutes(app) {
  for (const [name, file] of Object.entries(FONTS)) {
    const bytes = await readFile(new URL(import.meta.resolve(file)));
    app.get(
      `/fonts/${name}`,
      { schema: { hide: true }, config: { access: 'public' } },
      (_request, reply) =>
        reply.type('font/ttf').header('cache-control', 'public, max-age=604800').send(bytes),
    );
  }
}
