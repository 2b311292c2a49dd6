import { LANGUAGES } from '@bottle/protocol/languages';
import { APP_PATHS, SCREEN_PATHS } from '@bottle/protocol/wire';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { render } from 'preact-render-to-string';
import { pageFile } from '../../backend/server/web-app';
import { Preview, Welcome, WelcomeHead, type Strings } from './markup';

/**
 * Writes the page for each address and language, from Expo's `index.html` and the app's own strings.
 * `index.html` itself stays bare, for the service worker, which starts the app without a wait.
 */
export async function writePages(build: string, fonts: string[], scripts: string[]): Promise<void> {
  const bare = readFileSync(join(build, 'index.html'), 'utf8');
  const screenPaths: string[] = Object.values(SCREEN_PATHS);

  for (const language of LANGUAGES) {
    const strings: Strings = await import(`../../frontend/i18n/${language}/index.ts`);
    // The app would ask for its translation only once it had started, a round trip later.
    const translation = scripts.find(
      (url) =>
        !bare.includes(url) &&
        readFileSync(join(build, url), 'utf8').includes(strings.welcome.tagline),
    );
    const preload = translation
      ? render(<link rel="preload" as="script" href={translation} />)
      : '';

    for (const path of APP_PATHS) {
      const preview = render(<Preview strings={strings} language={language} path={path} />);
      let page = bare
        .replace('lang="en"', `lang="${language}"`)
        .replace(/<title>.*<\/title>/, () => preview + preload);

      // Privacy and the other pages open without Welcome.
      if (screenPaths.includes(path)) {
        const welcome = <Welcome strings={strings} waiting={path !== SCREEN_PATHS.ocean} />;
        page = page
          .replace('</head>', () => `${render(<WelcomeHead fonts={fonts} />)}</head>`)
          .replace(/<noscript>.*<\/noscript>/, () => render(welcome));
      }

      const file = join(build, pageFile(language, path));
      mkdirSync(dirname(file), { recursive: true });
      writeFileSync(file, page);
    }
  }
}
