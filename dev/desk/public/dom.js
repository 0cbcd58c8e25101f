const TOAST_DURATION_MS = 3500;

let toastTimer;

export const getElement = (id) => document.getElementById(id);

/** Creates an element. String `children` become text nodes, so they are never parsed as HTML. */
export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function showToast(message) {
  getElement("toast").textContent = message;
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => getElement("toast").replaceChildren(), TOAST_DURATION_MS);
}

/** Returns an event listener that runs the async `action`, and shows its error if it fails. */
export function createListener(action) {
  return (event) => {
    event.preventDefault();
    action(event).catch((error) => showToast(error.message));
  };
}

export function createCopyButton(text) {
  const onclick = createListener(async () => {
    await navigator.clipboard.writeText(text);
    showToast(`Copied ${text}`);
  });
  return createElement("button", { className: "copy", title: "Copy", onclick }, text);
}

export function createListItem({ leading = "", title, subtitle, trailing = "" }) {
  const lines = [createElement("p", { dir: "auto" }, title), createElement("small", {}, subtitle)];
  const text = createElement("div", { className: "text" }, ...lines);
  return createElement("li", {}, leading, text, trailing);
}

export function renderList(id, items, emptyMessage) {
  const emptyItem = createElement("li", { className: "empty" }, emptyMessage);
  getElement(id).replaceChildren(...(items.length > 0 ? items : [emptyItem]));
}
