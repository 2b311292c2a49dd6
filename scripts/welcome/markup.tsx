import type { Language } from '@bottle/protocol/languages';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { JSX } from 'preact';
import { ORIGIN_MARK, PREVIEW_PATH } from '../../backend/server/web-app';
import type { Catalogue } from '../../frontend/i18n/catalogue';
import type * as en from '../../frontend/i18n/en';
import { ROOT } from '../shell';
import { welcomeStyle } from './style';

export type Strings = Catalogue<typeof en>;

/** Open Graph wants a country with each language. */
const LOCALES: Record<Language, string> = { en: 'en_GB', fr: 'fr_FR', de: 'de_DE', it: 'it_IT' };

/**
 * Runs before the page is drawn. It hides Welcome from a member, and from someone who chose another
 * language in the app. It also marks a pressed button, for the app to follow once it has started.
 */
const SCRIPT = `{
  const saved = (key) => sessionStorage.getItem(key) ?? localStorage.getItem(key);
  const language = JSON.parse(saved('bottle.device.language')) ?? document.documentElement.lang;
  if (saved('bottle.token') || language !== document.documentElement.lang) {
    document.querySelector('style[data-served]').textContent = '.welcome { display: none }';
  }
  for (const type of ['pointerdown', 'click']) {
    addEventListener(type, ({ target }) => {
      if (!target.matches?.('.welcome button')) return;
      for (const button of document.querySelectorAll('.welcome button')) {
        button.setAttribute('aria-busy', button === target);
      }
    });
  }
}`.replace(/\s+/g, ' ');

const BOTTLE = readFileSync(join(ROOT, 'frontend/assets/bottle.svg'), 'utf8');

interface PreviewProps {
  strings: Strings;
  language: Language;
  path: string;
}

/** What search engines and messengers show for a link. */
export function Preview({ strings, language, path }: PreviewProps): JSX.Element {
  const { common, welcome } = strings;
  const title = `${common.appName} – ${welcome.headline.replace('\n', ' ')}`;
  const openGraph = {
    type: 'website',
    site_name: common.appName,
    title,
    description: welcome.page.description,
    url: ORIGIN_MARK + path,
    locale: LOCALES[language],
    image: ORIGIN_MARK + PREVIEW_PATH,
    'image:width': '1200',
    'image:height': '630',
    'image:alt': welcome.page.picture,
  };
  return (
    <>
      <title>{title}</title>
      <meta name="description" content={welcome.page.description} />
      <meta name="twitter:card" content="summary_large_image" />
      {Object.entries(openGraph).map(([name, content]) => (
        <meta property={`og:${name}`} content={content} />
      ))}
    </>
  );
}

export function WelcomeHead({ fonts }: { fonts: string[] }): JSX.Element {
  return (
    <>
      <style data-served dangerouslySetInnerHTML={{ __html: welcomeStyle(fonts) }} />
      <script dangerouslySetInnerHTML={{ __html: SCRIPT }} />
    </>
  );
}

/** The app's Welcome screen as plain HTML. `waiting` is for a link to a screen that needs an account. */
export function Welcome({ strings, waiting }: { strings: Strings; waiting: boolean }): JSX.Element {
  const { common, welcome } = strings;
  const { headline, tagline } = waiting ? welcome.waiting : welcome;
  const bottle = <span aria-hidden dangerouslySetInnerHTML={{ __html: BOTTLE }} />;
  const buttons = [
    <button value="create">{welcome.createAccount}</button>,
    <button value="return">{welcome.signIn}</button>,
  ];

  return (
    <div data-served class="welcome">
      <header class="row">
        {bottle}
        <p>{common.appName}</p>
      </header>
      <main>
        <div class="column stack content">
          <div class="stack">
            <h1>{headline}</h1>
            <p>{tagline}</p>
          </div>
          <ol class="narrow stack">
            {Object.values(welcome.steps).map((step, index) => (
              <li class="row">
                <span aria-hidden>{index + 1}</span>
                <p>{step}</p>
              </li>
            ))}
          </ol>
          <p>{welcome.joining}</p>
          <figure class="narrow row">
            <div class="paper stack">
              <p class="label">{welcome.bottle.label}</p>
              <p>{welcome.bottle.text}</p>
            </div>
            {bottle}
          </figure>
        </div>
      </main>
      <footer class="column stack">
        {waiting ? buttons.reverse() : buttons}
        <p>{welcome.audience}</p>
        <noscript>{welcome.page.noScript}</noscript>
      </footer>
    </div>
  );
}
