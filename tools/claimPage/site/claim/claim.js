/** @param {string} id */
const element = (id) => /** @type {HTMLElement} */ (document.getElementById(id));

function show() {
  // The app checks the code. This only tells a link that lost its end.
  const code = /^#([a-z\d]{40,})/i.exec(location.hash)?.[1];
  element('cut').hidden = code !== undefined;
  element('open').hidden = element('copy').hidden = code === undefined;
  element('open').setAttribute('href', `tacit://claim#${code ?? ''}`);
}

element('copy').addEventListener('click', async () => {
  element('status').textContent = await navigator.clipboard.writeText(location.href).then(
    () => 'Copied.',
    () => 'The browser refused. Copy the address from its bar.',
  );
});
addEventListener('hashchange', show);
show();

export {};
