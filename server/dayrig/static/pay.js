const FIRST_POLL_DELAY_MS = 500;
const MAX_POLL_DELAY_MS = 3000;

function parseMessage(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

function listenToCardForm(form) {
  const frame = form.querySelector("iframe");

  window.addEventListener("message", (event) => {
    if (event.source !== frame.contentWindow || event.origin !== new URL(frame.src).origin || form.hidden) return;
    const message = parseMessage(event.data);
    if (message?.type === "resize") frame.style.height = `${message.height}px`;
    if (message?.type === "source") {
      form.elements.source.value = message.source;
      form.hidden = true;
      document.getElementById("card-processing").hidden = false;
      form.submit();
    }
  });

  // The frame loads only now, so that its first message has a listener.
  frame.src = frame.dataset.src;
}

function showShortcutWhileOffscreen(form) {
  const shortcut = document.getElementById("pay-shortcut");
  const updateShortcut = (entries) => (shortcut.hidden = entries.at(-1).isIntersecting || form.hidden);
  new IntersectionObserver(updateShortcut, { rootMargin: "0px 0px -160px" }).observe(form);
}

async function isStillConfirming() {
  try {
    const response = await fetch(location.href);
    return !response.ok || (await response.text()).includes('id="card-confirming"');
  } catch {
    return true;
  }
}

async function reloadWhenSettled() {
  let delayMs = FIRST_POLL_DELAY_MS;
  do {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    delayMs = Math.min(delayMs * 1.5, MAX_POLL_DELAY_MS);
  } while (await isStillConfirming());
  location.reload();
}

const cardForm = document.getElementById("card-payment");
if (cardForm) {
  listenToCardForm(cardForm);
  showShortcutWhileOffscreen(cardForm);
}
if (document.getElementById("card-confirming")) reloadWhenSettled();

// The back/forward cache would restore the page in its processing state.
window.addEventListener("pageshow", (event) => {
  if (event.persisted) location.reload();
});
