import {useEffect, useState} from 'react';

const POLL_INTERVAL_MS = 1000;

/** The last message that the local API sent, so that signing in needs no mail account. */
export default function LatestEmail({mailboxUrl}) {
  const [message, setMessage] = useState(null);

  useEffect(() => {
    const loadMessage = () =>
      fetch(mailboxUrl)
        .then(response => response.json())
        .then(setMessage, () => setMessage(null));
    const intervalId = setInterval(loadMessage, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [mailboxUrl]);

  return (
    <section className="email" aria-label="Latest e-mail" aria-live="polite">
      <h2>Latest e-mail</h2>
      {message ? (
        <>
          <p className="code">{message.code}</p>
          <p>
            To {message.to} at{' '}
            {new Date(message.receivedAt).toLocaleTimeString()}
          </p>
          <p className="body">{message.text}</p>
        </>
      ) : (
        <p>
          Sign in with any address. Nothing is delivered, and the code appears
          here.
        </p>
      )}
    </section>
  );
}
