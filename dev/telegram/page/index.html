<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Pora bot · Telegram stand-in</title>
<style>
  * { box-sizing: border-box; }
  [hidden] { display: none !important; }
  body { margin: 0 auto; max-width: 560px; height: 100dvh; display: flex; flex-direction: column; font: 15px/1.4 system-ui, sans-serif; color: #f2f5f8; background: #0e1621; }
  button, select, input { font: inherit; color: inherit; border: 0; border-radius: 10px; min-height: 40px; padding: 0 12px; background: #242f3d; }
  button { cursor: pointer; }
  button:hover { filter: brightness(1.2); }
  header, footer { display: flex; flex-wrap: wrap; align-items: center; gap: 10px; padding: 10px 14px; background: #17212b; }
  header > div { flex: 1; white-space: nowrap; }
  h1 { margin: 0; font-size: 16px; }
  small, time { color: #93a6b8; font-size: 12px; }
  .avatar { display: grid; place-items: center; width: 40px; height: 40px; border-radius: 50%; background: #7352f2; font-weight: 700; }
  main { flex: 1; overflow-y: auto; display: flex; flex-direction: column; gap: 8px; padding: 14px; }
  main:empty::before { content: "No messages yet. Press Start to begin."; margin: auto; color: #93a6b8; }
  article { max-width: 86%; align-self: flex-start; }
  article:first-child { margin-top: auto; }
  article p { display: flow-root; margin: 0; padding: 8px 12px; border-radius: 14px 14px 14px 4px; background: #1c2a39; white-space: pre-wrap; overflow-wrap: anywhere; }
  article.user { align-self: flex-end; }
  article.user p { border-radius: 14px 14px 4px; background: #2b5278; }
  article time { float: right; margin: 6px 0 0 12px; }
  article div { display: flex; gap: 3px; margin-top: 3px; }
  article button { flex: 1; white-space: nowrap; font-weight: 600; }
  .b, .strong { font-weight: 700; } .i, .em { font-style: italic; } .s, .del { text-decoration: line-through; } .code, .pre { font-family: monospace; }
  form { flex: 1; min-width: 0; display: flex; gap: 8px; }
  input { flex: 1; min-width: 0; }
  #start { flex: 1; min-height: 46px; background: #2b6cb0; font-weight: 600; }
  #notice { position: fixed; top: 40%; left: 50%; translate: -50%; padding: 10px 16px; border-radius: 12px; background: #000d; opacity: 0; pointer-events: none; }
</style>
<header>
  <span class="avatar">P</span>
  <div><h1>Pora</h1><small>Telegram stand-in</small></div>
  <select id="account" aria-label="Telegram account"></select>
  <button id="block" hidden>Block bot</button>
</header>
<main id="messages"></main>
<footer>
  <button id="start" hidden>Start</button>
  <form id="composer" hidden>
    <input id="text" aria-label="Message" placeholder="Message" autocomplete="off" maxlength="4096" required>
    <button type="button" id="record">Record</button>
    <button>Send</button>
  </form>
</footer>
<output id="notice"></output>
<script type="module" src="/page.js"></script>
</html>
