import { usePanelData } from './data';

export function Inbox() {
  const { mail } = usePanelData();
  const messages = mail.map(({ to, subject, text, links }, index) => (
    <article key={index} className="card">
      <h2>{subject}</h2>
      <small>To {to.join(', ')}</small>
      <pre>{text}</pre>
      {links.map((link) => (
        <a key={link} href={link}>
          Open {new URL(link).pathname}
        </a>
      ))}
    </article>
  ));

  return (
    <div className="inbox">
      <h1>Caught mail</h1>
      {mail.length === 0 && (
        <p>None yet. What the server sends appears here and goes no further.</p>
      )}
      {messages.toReversed()}
    </div>
  );
}
