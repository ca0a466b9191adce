const POLL_INTERVAL_MS = 5_000;
const REQUEST_TIMEOUT_MS = 15_000;
const SIGNED_OUT_STATUSES = [401, 403];

const figures = document.querySelector("#figures");
const connectionNotice = document.querySelector("#connection-notice");

async function refreshFigures() {
  const response = await fetch(figures.dataset.url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (SIGNED_OUT_STATUSES.includes(response.status)) {
    location.assign("/reports/sign-in");
    return;
  }
  if (!response.ok) throw new Error(`GET ${response.url} returned ${response.status}`);

  const template = document.createElement("template");
  template.innerHTML = await response.text();
  // Replacing identical markup would discard the focus and the text selection.
  if (template.innerHTML !== figures.innerHTML) figures.replaceChildren(template.content);
}

async function pollFigures() {
  try {
    if (!document.hidden) await refreshFigures();
    connectionNotice.hidden = true;
  } catch {
    connectionNotice.hidden = false;
  }
  setTimeout(pollFigures, POLL_INTERVAL_MS);
}

setTimeout(pollFigures, POLL_INTERVAL_MS);
