/** Shows the server's figures for the ticked lines. `form` cannot be submitted while they are loading. */
export function watchOptionalLines(form) {
  const checkboxes = [...document.querySelectorAll("[name=selectedLineIndexes]")];
  const approveButton = form.querySelector(".primary");
  const errorNotice = document.getElementById("quote-error");
  const listSelected = () => checkboxes.filter((checkbox) => checkbox.checked);
  let quotedSelection = listSelected();
  let latestRequest;

  async function fetchQuote(selection, signal) {
    const query = new URLSearchParams(selection.map((checkbox) => [checkbox.name, checkbox.value]));
    query.set("version", form.elements.version.value);
    const response = await fetch(`${form.dataset.quoteUrl}?${query}`, { signal });
    // 409: the estimate was edited after this page loaded.
    if (response.status === 409) location.assign(form.dataset.pageUrl);
    if (!response.ok) throw new Error(`The quote request returned status ${response.status}.`);
    return new DOMParser().parseFromString(await response.text(), "text/html");
  }

  async function refreshQuote() {
    latestRequest?.abort();
    latestRequest = new AbortController();
    const { signal } = latestRequest;
    const selection = listSelected();
    approveButton.disabled = true;
    try {
      const quote = await fetchQuote(selection, signal);
      for (const part of [...quote.body.children]) document.getElementById(part.id).replaceChildren(...part.childNodes);
      quotedSelection = selection;
      errorNotice.hidden = true;
    } catch {
      if (signal.aborted) return;
      for (const checkbox of checkboxes) checkbox.checked = quotedSelection.includes(checkbox);
      errorNotice.hidden = false;
    }
    approveButton.disabled = false;
  }

  for (const checkbox of checkboxes) {
    checkbox.addEventListener("change", refreshQuote);
    // Disabled until now, because an earlier tick would not have updated the total.
    checkbox.disabled = false;
  }
}
