// Opens the last e-mail and fires the next departure reminder.

import { useState } from 'react';
import { formatInPhoenix } from '../../src/helpers/time';
import { API_PATH, fetchJson, type Mail } from '../devApi';
import type { Preview } from '../phone/createPreview';
import { ActionButton, Card } from './controls';

/** Returns the covey:// link on the page that an e-mail links to. */
async function fetchAppLink(mail: Mail): Promise<string> {
  const { pathname, search } = new URL(mail.link);
  const html = await (await fetch(API_PATH + pathname + search)).text();
  const page = new DOMParser().parseFromString(html, 'text/html');
  const link = page.querySelector('a[href^="covey:"]')?.getAttribute('href');
  if (!link) {
    throw new Error('The e-mail’s page has no link to the app.');
  }
  return link;
}

export function MessagesCard({ preview }: { preview: Preview }) {
  const { deepLinks, push } = preview.platform;
  const [mail, setMail] = useState<Mail>();
  const [reminder] = push.scheduledReminders;

  const openLastMail = async () => {
    const lastMail = await fetchJson<Mail>('/dev/mail').catch(() => {
      throw new Error('No e-mail has been sent.');
    });
    setMail(lastMail);
  };

  const followLink = async (openedMail: Mail) => {
    deepLinks.openUrl(await fetchAppLink(openedMail));
    setMail(undefined);
  };

  return (
    <Card title="E-mail and reminders">
      <div className="buttons">
        <ActionButton onPress={openLastMail}>Open the last e-mail</ActionButton>
        <ActionButton
          isDisabled={!reminder}
          onPress={() =>
            reminder && push.fireMessage({ routeId: reminder.routeId })
          }
        >
          Fire a reminder
        </ActionButton>
      </div>
      {mail && (
        <article>
          <strong>{mail.subject}</strong>
          <p>To {mail.to}</p>
          <pre>{mail.text}</pre>
          <ActionButton isPrimary onPress={() => followLink(mail)}>
            Open the link in the app
          </ActionButton>
        </article>
      )}
      <p>
        {reminder
          ? `${formatInPhoenix(reminder.fireAtMs, 'EEE h:mm a')}: ${reminder.title}`
          : 'No departure reminder is scheduled.'}
      </p>
    </Card>
  );
}
