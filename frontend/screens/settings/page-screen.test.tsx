import { LANGUAGES } from '@bottle/protocol/languages';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { i18n } from '../../i18n/i18n';
import { offline, type Answer } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { PageScreen } from './page-screen';

const CONFIG = {
  mode: 'production',
  contactEmail: 'hello@example.ch',
  operator: {
    name: 'Flaschenpost & Co SA',
    address: 'Rue du Lac 1, 1003 Lausanne',
    hostingCountry: 'DE',
    hostingCountryNames: { en: 'Germany', fr: 'Allemagne', de: 'Deutschland', it: 'Germania' },
  },
};

const open = (page: string, config: Answer = CONFIG) =>
  renderScreen(PageScreen, { me: null, params: { page }, routes: { 'GET /config': config } });

test.each([
  ['privacy', /edoeb\.admin\.ch.*cnil\.fr/],
  ['terms', /seco\.admin\.ch.*signal\.conso\.gouv\.fr/],
])(
  '%s names the operator, its date and where to complain, in each language',
  async (page, where) => {
    await open(page);
    for (const language of LANGUAGES) {
      await act(() => i18n.changeLanguage(language));
      const country = CONFIG.operator.hostingCountryNames[language];
      expect(
        screen.getByText(RegExp(`Flaschenpost & Co SA Rue du Lac 1.*${country}`)),
      ).toBeVisible();
      expect(screen.getByText(/10.* 2027$/)).toBeVisible();
      expect(screen.getByText(where)).toBeVisible();
    }
  },
);

test.each([
  [
    'privacy',
    [
      /alias for 30 days/,
      /former partners.*suspension for 90 days; .*unsettled; a ban for good; .*block.* have an account/,
      /seem under 23, a moderator may look/,
      /how far you have read/,
      /whole of a reported conversation/,
    ],
  ],
  [
    'rules',
    [
      /Only a reveal spends a bottle.*30 days/,
      /each sent 3 messages or revealed/,
      /after 24 hours.* 3 days after/,
      /2 times in a row/,
    ],
  ],
  ['safety', [/an age under 18 suspends/]],
])('%s quotes the limits that the server applies', async (page, facts) => {
  await open(page);
  for (const fact of facts) expect(screen.getByText(fact)).toBeVisible();
  expect(screen.queryByText(/{{/)).toBeNull();
});

test('without a connection, a page doesn’t claim that the operator has no address', async () => {
  const { server } = await open('privacy', offline);
  expect(screen.queryByText(/hasn’t given a contact address/)).toBeNull();

  server.routes['GET /config'] = CONFIG;
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('hello@example.ch')).toBeVisible();
});
