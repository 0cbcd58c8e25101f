/** Renders stickers as one self-contained HTML page for A4 paper. */
import escapeHtml from "escape-html";
import QRCode from "qrcode";

const PRINTED_LANGUAGES = ["he", "ar", "en"];
const HEADING = { he: "קוולי: סורקים ונוסעים", ar: "كافلي: امسح واركب", en: "Kavli: scan to ride" };
// Level Q still decodes with a quarter of a sticker scratched off.
const QR_OPTIONS = { type: "svg", errorCorrectionLevel: "Q", margin: 4 };

const STYLE = `
  @page { size: A4; margin: 10mm; }
  body { margin: 0; background: #fff; color: #000; font: 11pt/1.3 Rubik, Arial, sans-serif; }
  main { display: grid; grid-template-columns: repeat(2, 92mm); gap: 4mm; justify-content: center; }
  section { min-height: 120mm; padding: 4mm; border: 0.3mm dashed #777; border-radius: 4mm;
    text-align: center; break-inside: avoid; overflow-wrap: anywhere; }
  header { font-weight: 700; }
  p { margin: 0; }
  svg { display: block; width: 56mm; height: 56mm; margin: 0 auto; }
  .code { font-size: 28pt; font-weight: 700; letter-spacing: 0.08em; line-height: 1; }
  .line { margin: 3mm 0 2mm; padding-bottom: 2mm; border-bottom: 0.3mm solid #000; font-weight: 700; }
  .number { padding: 0 2mm; border: 0.5mm solid #000; border-radius: 1.5mm; font-size: 16pt; }`;

function renderLocalizedText(text) {
  return PRINTED_LANGUAGES.filter((language) => text[language])
    .map((language) => `<p lang="${language}" dir="auto">${escapeHtml(text[language])}</p>`)
    .join("");
}

async function renderSticker({ code, qr, lineNumber, headsign, operatorName, stopName }) {
  const badge = lineNumber && `<bdi class="number">${escapeHtml(lineNumber)}</bdi>`;
  const description = headsign ? `${operatorName.he}, לכיוון ${headsign.he}` : operatorName.he;
  return `<section>
  <header>${renderLocalizedText(HEADING)}</header>
  ${await QRCode.toString(qr, QR_OPTIONS)}
  <p class="code" dir="ltr">${code.slice(0, 3)} ${code.slice(3)}</p>
  <p class="line">${badge} ${escapeHtml(description)}</p>
  ${renderLocalizedText(stopName)}
</section>`;
}

export async function renderStickerSheet(stickers) {
  const sections = await Promise.all(stickers.map(renderSticker));
  return `<!doctype html>
<html lang="he" dir="rtl">
<meta charset="utf-8">
<title>Kavli stickers</title>
<style>${STYLE}</style>
<main>${sections.join("\n")}</main>
</html>
`;
}
