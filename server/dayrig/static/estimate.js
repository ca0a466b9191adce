import { watchOptionalLines } from "./optional-lines.js";
import { createSignaturePad } from "./signature-pad.js";

const form = document.getElementById("approval");
const padElement = document.getElementById("signature-pad");
const pad = createSignaturePad(padElement, form.elements.strokes);

document.getElementById("signature-clear").addEventListener("click", pad.clear);
watchOptionalLines(form);

form.addEventListener("submit", (event) => {
  if (!pad.isEmpty()) return;
  event.preventDefault();
  document.getElementById("signature-error").hidden = false;
  padElement.focus();
});

// Mail scanners and link previewers fetch the page without running scripts, so they do not count as a view.
fetch(form.dataset.viewedUrl, { method: "POST" });
