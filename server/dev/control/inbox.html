<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Tappet inbox</title>
    <style>
      :root {
        color-scheme: light dark;
        font: 16px/1.5 system-ui, sans-serif;
        background: light-dark(#f8fafc, #0b1220);
        color: light-dark(#1f2937, #f1f5f9);
        --border: 1px solid light-dark(#e5e7eb, #27344a);
      }
      body { margin: 0; }
      header { padding: 24px 0; background: linear-gradient(135deg, #0077b6, #023e8a); color: #fff; }
      header > *, main { box-sizing: border-box; max-width: 720px; margin: 0 auto; padding: 0 16px; }
      main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; padding: 16px; }
      main:empty::before { content: 'No mail yet. Ask for a sign-in code in the app and it appears here.'; padding: 48px 0; text-align: center; }
      details { border: var(--border); border-radius: 16px; background: light-dark(#fff, #162033); overflow: hidden; }
      summary { padding: 16px; cursor: pointer; overflow-wrap: anywhere; }
      summary small { display: block; color: light-dark(#5b6472, #9ca9bc); }
      iframe { display: block; width: 100%; height: 520px; border: 0; border-top: var(--border); }
      pre { margin: 0; padding: 16px; border-top: var(--border); font-size: 13px; white-space: pre-wrap; overflow-wrap: anywhere; }
    </style>
  </head>
  <body>
    <header>
      <h1>Inbox</h1>
      <p id="status" role="status"></p>
    </header>
    <main></main>
    <template>
      <details name="message" open>
        <summary><strong></strong><small></small></summary>
        <iframe title="HTML part" sandbox="allow-popups allow-popups-to-escape-sandbox"></iframe>
        <pre></pre>
      </details>
    </template>
    <script type="module">
      const POLL_INTERVAL_MS = 1000;
      const list = document.querySelector('main');
      const status = document.querySelector('#status');

      function renderMessage(message) {
        const item = document.querySelector('template').content.cloneNode(true);
        const time = new Date(message.headers.Date).toLocaleTimeString();
        const replyTo = message.replyTo ? ` · Reply to ${message.replyTo}` : '';
        item.querySelector('strong').textContent = message.subject;
        item.querySelector('small').textContent = `To ${message.to}${replyTo} · ${time}`;
        item.querySelector('pre').textContent = message.text;
        if (message.html) {
          item.querySelector('iframe').srcdoc = message.html.replace('<head>', '<head><base target="_blank">');
        } else {
          item.querySelector('iframe').remove();
        }
        return item;
      }

      const shownIds = new Set();

      async function refreshMessages() {
        try {
          const messages = await (await fetch('/api/messages')).json();
          for (const message of messages.filter(({ headers }) => !shownIds.has(headers['Message-Id']))) {
            shownIds.add(message.headers['Message-Id']);
            list.querySelector('[open]')?.removeAttribute('open');
            list.prepend(renderMessage(message));
          }
          status.textContent = 'Mail from the Tappet development server. Nothing leaves this computer.';
        } catch {
          status.textContent = 'The development server is not running.';
        }
        setTimeout(refreshMessages, POLL_INTERVAL_MS);
      }

      refreshMessages();
    </script>
  </body>
</html>
