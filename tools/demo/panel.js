const STOPPED = 'The demo has stopped. Start it again with “npm run demo”.';

/** @param {string} id */
const element = (id) => /** @type {HTMLElement} */ (document.getElementById(id));

async function showStatus() {
  const status = await (await fetch('/demo/status')).json();
  for (const [id, value] of Object.entries(status)) {
    // Writing the same text again would undo the user's selection.
    if (element(id).textContent !== `${value}`) element(id).textContent = value;
  }
}

function watchStatus() {
  showStatus().then(
    () => setTimeout(watchStatus, 2000),
    () => document.querySelector('main')?.replaceChildren(STOPPED),
  );
}

for (const form of document.forms) {
  const button = /** @type {HTMLButtonElement} */ (form.querySelector('button'));
  const output = /** @type {HTMLOutputElement} */ (form.querySelector('output'));
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    button.disabled = true;
    const answer = await fetch(form.action, { method: 'POST', body: new FormData(form) });
    output.value = await answer.text();
    output.classList.toggle('failed', !answer.ok);
    button.disabled = false;
    await showStatus();
  });
}

element('copy').addEventListener('click', async () => {
  await navigator.clipboard.writeText(element('payee').textContent ?? '');
  element('copy').textContent = 'Copied';
  setTimeout(() => (element('copy').textContent = 'Copy the address'), 2000);
});

watchStatus();
