import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

/** Opens the fake gateway's sessions, cards and transactions, kept in an append-only file. */
export function openGatewayLedger(dataDirectory) {
  const filePath = path.join(dataDirectory, "fake-gateway.jsonl");
  const sessionsById = new Map();
  const cardsByToken = new Map();
  const transactionsById = new Map();
  // A charge is referenced by its key, and a refund by the id of its charge.
  const transactionsByReference = new Map();

  const listByReference = (reference) => transactionsByReference.get(reference) ?? [];

  function applyRecord({ session, card, transaction }) {
    if (session) sessionsById.set(session.id, session);
    if (card) cardsByToken.set(card.token, card);
    if (transaction) {
      const reference = transaction.key ?? transaction.chargeId;
      transactionsById.set(transaction.id, transaction);
      transactionsByReference.set(reference, [...listByReference(reference), transaction]);
    }
  }

  function saveRecord(record) {
    fs.appendFileSync(filePath, `${JSON.stringify(record)}\n`);
    applyRecord(record);
  }

  const content = fs.readFileSync(filePath, { encoding: "utf8", flag: "a+" });
  for (const line of content.split("\n").filter(Boolean)) applyRecord(JSON.parse(line));

  return {
    findSession: (id) => sessionsById.get(id),
    saveSession: (session) => saveRecord({ session }),
    findCard: (token) => cardsByToken.get(token),
    saveCard: (card) => saveRecord({ card }),
    findTransaction: (id) => transactionsById.get(id),
    listTransactions: () => [...transactionsById.values()],
    listByReference,
    addTransaction(fields) {
      const transaction = { id: randomUUID(), ...fields };
      saveRecord({ transaction });
      return transaction;
    }
  };
}
