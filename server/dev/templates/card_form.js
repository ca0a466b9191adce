const form = document.querySelector("form");
const cardButtons = [...document.querySelectorAll("[data-source]")];

function findSource(cardNumber) {
  return cardButtons.find((button) => button.dataset.number === cardNumber)?.dataset.source;
}

function isFutureExpiry(text) {
  const [month, year] = text.split(" / ").map(Number);
  return month >= 1 && month <= 12 && new Date(2000 + year, month) > new Date();
}

const FIELDS = {
  number: { format: (digits) => digits.slice(0, 16).replace(/(\d{4})(?=\d)/g, "$1 "), isValid: findSource },
  expiry: { format: (digits) => digits.slice(0, 4).replace(/^(\d\d)(?=\d)/, "$1 / "), isValid: isFutureExpiry },
  cvc: { format: (digits) => digits.slice(0, 4), isValid: (text) => text.length >= 3 },
};
const inputs = Object.keys(FIELDS).map((id) => document.getElementById(id));

function postToHost(message) {
  const data = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(data);
  else window.parent.postMessage(data, "*");
}

function setError(input, hasError) {
  input.ariaInvalid = hasError ? "true" : null;
  document.getElementById(`${input.id}-error`).hidden = !hasError;
}

function setValue(input, text) {
  input.value = FIELDS[input.id].format(text.replace(/\D/g, ""));
  setError(input, false);
}

form.addEventListener("input", ({ target }) => setValue(target, target.value));

form.addEventListener("submit", (event) => {
  event.preventDefault();
  const invalidInputs = inputs.filter((input) => !FIELDS[input.id].isValid(input.value));
  for (const input of invalidInputs) setError(input, true);
  if (invalidInputs.length > 0) invalidInputs[0].focus();
  else postToHost({ type: "source", source: findSource(form.elements.number.value) });
});

for (const button of cardButtons) {
  button.addEventListener("click", () => {
    setValue(form.elements.number, button.dataset.number);
    setValue(form.elements.expiry, `12${(new Date().getFullYear() + 3) % 100}`);
    setValue(form.elements.cvc, "123");
  });
}

new ResizeObserver(() => {
  postToHost({ type: "resize", height: Math.ceil(document.body.getBoundingClientRect().height) });
}).observe(document.body);
