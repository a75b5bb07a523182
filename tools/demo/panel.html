<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tacit demo</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/demo/panel.css" />
    <script type="module" src="/demo/panel.js"></script>
  </head>
  <body>
    <iframe title="Tacit" src="/" allow="camera; clipboard-read; clipboard-write"></iframe>
    <main>
      <h1>Tacit demo</h1>
      <p class="warning">
        <strong>These coins are not real.</strong> The wallet runs on a private test chain on this
        computer, which is erased when the demo ends. Never enter a real seed here, and never send
        real XMR to an address shown here. The prices are a generated sample.
      </p>
      <form action="/demo/pay">
        <h2>Get test coins</h2>
        <label>
          Address from Receive
          <input name="address" required autocomplete="off" spellcheck="false" />
        </label>
        <label>
          Amount in XMR
          <input name="amount" required value="5" inputmode="decimal" autocomplete="off" />
        </label>
        <button>Pay from the faucet</button>
        <output></output>
      </form>
      <form action="/demo/mine">
        <h2>Chain</h2>
        <p>
          Height <strong id="height"></strong>. A block comes every few seconds, and new coins can
          be spent after 10.
        </p>
        <button>Mine 10 blocks</button>
        <output></output>
      </form>
      <section>
        <h2>An address to pay</h2>
        <code id="payee"></code>
        <p>
          This <code>monero-wallet-rpc</code> wallet has received
          <strong id="received"></strong> XMR.
        </p>
        <button id="copy">Copy the address</button>
        <p>
          Send also takes names. Try <code>pay.signed.example</code>, which DNSSEC verifies, and
          <code>pay.unsigned.example</code>, which it does not.
        </p>
      </section>
    </main>
  </body>
</html>
