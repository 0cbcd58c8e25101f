import { requestJson } from "./desk-api.js";
import { createElement, createListItem, renderList } from "./dom.js";

const priceFormat = new Intl.NumberFormat("en", { style: "currency", currency: "ILS" });

let renderedCount;

function createTransactionItem({ kind, amountAgorot, state }) {
  const className = state === "succeeded" ? "success" : "failure";
  return createListItem({
    title: kind === "refund" ? "Refund" : "Charge",
    subtitle: createElement("span", { className }, state),
    trailing: createElement("strong", {}, priceFormat.format(amountAgorot / 100))
  });
}

export async function refreshLedger() {
  const { transactions } = await requestJson("/gateway/ledger");
  if (transactions.length === renderedCount) return;
  renderedCount = transactions.length;
  const emptyMessage = "Ride with a debit card, then move the clock past 23:59.";
  renderList("ledger", transactions.map(createTransactionItem).reverse(), emptyMessage);
}
