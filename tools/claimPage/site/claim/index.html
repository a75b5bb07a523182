<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- The fragment is a key to money. This policy leaves the page no way to send it anywhere. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self'; style-src 'self'; img-src data:; base-uri 'none'; form-action 'none'"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <title>Claim your Monero</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/claim/claim.css" />
    <script type="module" src="/claim/claim.js"></script>
  </head>
  <body>
    <main>
      <h1>Someone sent you Monero</h1>
      <p>Claim it in Tacit Wallet. Until you do, anyone who sees this link can take the money.</p>
      <noscript>
        <p>Copy this page’s address, and paste it into “Claim a link” in the app.</p>
      </noscript>
      <p id="cut" role="alert" hidden>This link is incomplete. Ask the sender for it again.</p>
      <a id="open" class="button main" hidden>Open in Tacit</a>
      <h2>No app yet?</h2>
      <p>Install it, tap “Claim a link”, and paste this link.</p>
      <a class="button" href="{{installUrl}}" target="_blank" rel="noreferrer">Install Tacit</a>
      <button id="copy" class="button" type="button" hidden>Copy link</button>
      <p id="status" role="status"></p>
    </main>
  </body>
</html>
