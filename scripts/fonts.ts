import { build } from 'esbuild';

/** Puts Inter among the site's files. Metro can't bundle a stylesheet that names other files. */
export async function writeFonts(): Promise<void> {
  await build({
    entryPoints: { inter: '@fontsource-variable/inter/index.css' },
    outdir: 'apps/mobile/public/fonts',
    bundle: true,
    minify: true,
    loader: { '.woff2': 'file' },
  });
}
