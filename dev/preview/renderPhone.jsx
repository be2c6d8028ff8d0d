import App from '../../src/App';
import {formatCalendarDate} from '../../src/domain/dates';
import {loadDemoData} from '../demo/loadDemoData';
import {createBrowserServices} from './createBrowserServices';
import {exposeQueries} from './exposeQueries';

/** Resolves once this tab holds the lock, which it keeps until it closes. */
function acquireTabLock(name, onBlocked) {
  return new Promise(resolve => {
    // A reload takes a moment to release the previous page's lock.
    const timeoutId = setTimeout(onBlocked, 1000);
    navigator.locks.request(name, () => {
      clearTimeout(timeoutId);
      resolve();
      return new Promise(() => {});
    });
  });
}

export async function renderPhone(root) {
  const demoVariant = new URLSearchParams(location.search).get('demo');
  const isDemo = demoVariant !== null;
  // The sample data is dated relative to today, so each day gets its own database.
  const storageName = isDemo
    ? `demo${demoVariant}-${formatCalendarDate(Date.now())}`
    : 'preview';
  const showMessage = text => root.render(<p className="message">{text}</p>);

  await acquireTabLock(storageName, () =>
    showMessage(
      'The preview is open in another tab, and its database allows only one. Close that tab, or use a private window as a second phone.',
    ),
  );
  const services = createBrowserServices(storageName);
  if (isDemo) {
    showMessage('Writing a season of sample data…');
    await loadDemoData(services, demoVariant);
  }
  exposeQueries(services.database);
  root.render(<App services={services} />);
}
