import axios from "axios";

const interceptorIds = [];

afterEach(() => interceptorIds.splice(0).forEach((id) => axios.interceptors.response.eject(id)));

/** Until the test ends, passes each response body from a path that ends in `pathSuffix` through `transform`. */
export function rewriteResponses(pathSuffix, transform) {
  interceptorIds.push(
    axios.interceptors.response.use((response) =>
      response.config.url.endsWith(pathSuffix)
        ? { ...response, data: transform(response.data, response.config) }
        : response,
    ),
  );
}

/** The server applies the next POST to `pathSuffix`, but the app sees a network error. */
export function dropNextResponse(pathSuffix) {
  let isDropped = false;
  rewriteResponses(pathSuffix, (data, { method }) => {
    if (isDropped || method !== "post") return data;
    isDropped = true;
    throw new Error(`The response from ${pathSuffix} was dropped.`);
  });
}

export function disableCapabilities() {
  const capabilities = { sms: false, push: false, cardPayments: false, accounting: false };
  rewriteResponses("/me", (account) => ({ ...account, capabilities }));
}
