<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Stand-in controls</title>
  <style>
    body {
      font: 16px/1.5 system-ui;
      max-width: 56rem;
      margin: 2rem auto;
      padding: 0 1rem;
    }
    form {
      display: grid;
      grid-template-columns: 14rem 1fr;
      gap: 0.5rem;
      margin-bottom: 1rem;
    }
    textarea {
      grid-column: 2;
    }
    button,
    input,
    textarea {
      font: inherit;
      padding: 0.4rem;
    }
    td {
      padding: 0.3rem 1rem 0.3rem 0;
      border-top: 1px solid #ccc;
    }
  </style>

  <h1>Stand-in controls</h1>
  <div id="controls"></div>
  <p><output id="result"></output></p>
  <h2>Caught mail, SMS and pushes</h2>
  <table>
    <tbody id="messages"></tbody>
  </table>

  <template id="control">
    <form>
      <button></button>
      <input name="path" aria-label="Path" />
      <textarea name="body" aria-label="JSON body" rows="2"></textarea>
    </form>
  </template>

  <script type="module">
    const getJson = async (path) => (await fetch(path)).json();
    const { now } = await getJson('clock');
    const tomorrow = new Date(Date.parse(now) + 86_400_000).toISOString().slice(0, 10);
    const [newestApplication] = await getJson('applications');

    const controls = [
      ['Set the clock', 'PUT', 'clock', { now }],
      [
        'Set the weather',
        'PUT',
        'weather',
        { daily: { time: [tomorrow], temperature_2m_max: [37] } },
      ],
      [
        'Set the status of the newest application',
        'PUT',
        `applications/${newestApplication?.id ?? '{id}'}/status`,
        { status: 'approved' },
      ],
      ['Look for new imagery', 'POST', 'run/imagery'],
      ['Run the climate check', 'POST', 'run/alerts'],
      ['Announce campaigns', 'POST', 'run/campaigns'],
      ['Wait for all jobs', 'POST', 'settle'],
    ];

    function addControl([label, method, defaultPath, defaultBody]) {
      const form = document.querySelector('#control').content.firstElementChild.cloneNode(true);
      const { path, body } = form.elements;
      form.querySelector('button').textContent = label;
      path.value = defaultPath;
      body.value = JSON.stringify(defaultBody);
      body.hidden = !defaultBody;
      form.addEventListener('submit', async (event) => {
        event.preventDefault();
        const result = document.querySelector('#result');
        result.textContent = 'Waiting…';
        const content = { headers: { 'content-type': 'application/json' }, body: body.value };
        const response = await fetch(path.value, { method, ...(defaultBody && content) });
        result.textContent = `${response.status} ${await response.text()}`;
      });
      document.querySelector('#controls').append(form);
    }

    let shownMessageCount = 0;
    async function showNewMessages() {
      const oldestFirst = (await getJson('messages')).reverse();
      for (const { channel, to, text } of oldestFirst.slice(shownMessageCount)) {
        const row = document.querySelector('#messages').insertRow(0);
        for (const value of [channel, to, text]) row.insertCell().textContent = value;
      }
      shownMessageCount = oldestFirst.length;
    }

    controls.forEach(addControl);
    await showNewMessages();
    setInterval(showNewMessages, 2000);
  </script>
</html>
