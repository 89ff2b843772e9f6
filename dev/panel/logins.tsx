import { useState } from 'react';
import logins from '../logins.json';

export function Logins() {
  const [copied, setCopied] = useState<string>();
  const copy = (text: string) =>
    void navigator.clipboard.writeText(text).then(() => setCopied(text));

  return (
    <section className="logins">
      <h2>Copy a login</h2>
      {Object.entries(logins).map(([who, login]) => (
        <div key={who} className="row">
          <span title={login.email}>{who}</span>
          {(['email', 'password'] as const).map((part) => (
            <button key={part} aria-label={`Copy ${who} ${part}`} onClick={() => copy(login[part])}>
              {copied === login[part] ? 'copied' : part}
            </button>
          ))}
        </div>
      ))}
    </section>
  );
}
