<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Dewprint preview</title>
  <link rel="icon" href="data:," />
  <style>
    body {
      display: flex;
      align-items: center;
      justify-content: center;
      gap: 48px;
      height: 100dvh;
      margin: 0;
      background: #efe9ff;
      color: #423b5c;
      font: 15px/1.5 system-ui;
    }
    iframe {
      width: 390px;
      height: min(844px, 100dvh - 48px);
      border: 8px solid #1f1c31;
      border-radius: 36px;
      background: #f5f2ff;
    }
    aside {
      width: 280px;
    }
    a {
      color: #6250c8;
    }
    @media (max-width: 760px) {
      iframe {
        width: 100%;
        height: 100%;
        border: 0;
        border-radius: 0;
      }
      aside {
        display: none;
      }
    }
  </style>
  <iframe title="Dewprint" allow="camera"></iframe>
  <aside>
    <h1>Dewprint preview</h1>
    <p id="building"><b>Building the app. The first time takes up to a minute.</b></p>
    <p>
      Sign in as <code>pro@dewprint.test</code> or <code>free@dewprint.test</code> with the password
      <code>dewprint-dev</code>.
    </p>
    <p>For a report, tap Scan, then Library, and choose a sample label or a photo of your own.</p>
    <p>Sign-in codes arrive in the <a id="inbox" target="_blank">mail inbox</a>.</p>
  </aside>
  <script type="module">
    document.querySelector('#inbox').href = `http://127.0.0.1:${Number(location.port) + 2}`;
    while (!(await fetch('/status')).ok) await new Promise((resolve) => setTimeout(resolve, 500));
    const phone = document.querySelector('iframe');
    phone.src = '/index.html';
    phone.onload = () => document.querySelector('#building')?.remove();
  </script>
</html>
