import LatestEmail from './LatestEmail';

const MAILBOX_URL = import.meta.env.VITE_MAILBOX_URL;

/** Shows the app in a phone-sized frame, which gives it a phone's window dimensions. */
export function renderDesktop(root) {
  root.render(
    <main className="desktop">
      <iframe className="phone" title="Awning" src={`/${location.search}`} />
      <aside className="sidebar">
        <h1>Awning preview</h1>
        <p>
          The phone app, with browser stand-ins for its native services. Open{' '}
          <a href="/">your own records</a> or{' '}
          <a href="/?demo">a season of sample data</a>.
        </p>
        {MAILBOX_URL && <LatestEmail mailboxUrl={MAILBOX_URL} />}
      </aside>
    </main>,
  );
}
