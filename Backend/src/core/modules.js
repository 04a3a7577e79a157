import { existsSync, readdirSync } from 'node:fs';

/** Imports the files directly in a folder, as `[name without .js, default export]` pairs. */
export async function importFolder(folderUrl) {
  const files = existsSync(folderUrl) ? readdirSync(folderUrl).sort() : [];
  const modules = await Promise.all(
    files
      .filter((file) => file.endsWith('.js'))
      .map(async (file) => [file.slice(0, -3), (await import(new URL(file, folderUrl))).default]),
  );
  return modules.filter(([, exported]) => exported);
}
