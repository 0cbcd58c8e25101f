const CONTROL_CHARACTERS = /[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]/gu;

/** Replaces control and bidi override characters, so that riders' text cannot drive a terminal. */
const sanitizeText = (value) => String(value ?? "").replace(CONTROL_CHARACTERS, " ");

/** Returns the printer for office commands. `stdout` and `stderr` need only `write(text)`. */
export function createOutput({ stdout, stderr }) {
  const printLine = (text) => stdout.write(`${sanitizeText(text)}\n`);

  /** Prints an array of objects as aligned columns under the keys of the first one. */
  function printTable(rows, emptyMessage = "Nothing to show.") {
    if (rows.length === 0) return printLine(emptyMessage);
    const columns = Object.keys(rows[0]);
    const lines = [columns, ...rows.map((row) => columns.map((key) => sanitizeText(row[key])))];
    const widths = columns.map((_, index) =>
      lines.reduce((width, cells) => Math.max(width, cells[index].length), 0)
    );
    for (const cells of lines) {
      const paddedCells = cells.map((cell, index) => cell.padEnd(widths[index]));
      printLine(paddedCells.join("  ").trimEnd());
    }
  }

  return { printLine, printTable, printStatus: (text) => stderr.write(`${sanitizeText(text)}\n`) };
}
