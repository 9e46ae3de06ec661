/** Drives the app in `page` the way the dev panel does. */
export function createPhone(page, appUrl = process.env.APP_URL) {
  const ready = () => page.getByRole('heading', {level: 1}).first().waitFor({timeout: 120_000});
  return {
    /**
     * Starts a fresh install, past the welcome unless `welcome` is set. `controls` are dev panel
     * values by group; `storage` holds AsyncStorage values by key.
     */
    async open({controls = {}, storage = {}, welcome = false} = {}) {
      const entries = {
        ...(!welcome && {settings: {version: 1, state: {consentedAt: new Date().toISOString()}}}),
        ...Object.fromEntries(
          Object.entries(controls).map(([name, state]) => [`dev:${name}`, {version: 0, state}]),
        ),
        ...storage,
      };
      await page.addInitScript(values => {
        if (!window.location.search.includes('app') || localStorage.getItem('dev:installed')) {
          return;
        }
        localStorage.setItem('dev:installed', 'true');
        for (const [key, value] of Object.entries(values)) {
          localStorage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
        }
      }, entries);
      await page.goto(`${appUrl}/?app`);
      await ready();
    },

    /** Kills the app and starts it again. */
    async restart() {
      await page.reload();
      await ready();
    },

    /** Changes values of one group of the dev panel. */
    set: (group, values) =>
      page.evaluate(([name, state]) => window.devControls[name].setState(state), [group, values]),

    /** What the phone has spoken, saved, shared, copied or opened, as [{kind, text, at}]. */
    events: kind =>
      page.evaluate(
        wanted =>
          window.devControls.events.getState().events.filter(event => event.kind === wanted),
        kind,
      ),

    button: name => page.getByRole('button', {name, exact: true}),
    tab: name => page.getByRole('tab', {name, exact: true}),
    /** Text on the screen in front; those beneath it in the stack stay in the page, hidden. */
    text: (text, options) => page.getByText(text, options).filter({visible: true}),
  };
}
