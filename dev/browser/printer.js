const FRAME_ID = 'print-frame';

/** Both open the browser's print dialog, which can also save a PDF. */
export const printer = { printHtml, sharePdf: printHtml };

async function printHtml(html) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: FRAME_ID, title: 'Printed page', hidden: true, srcdoc: html });
  document.body.append(frame);
  await new Promise((resolve) => frame.addEventListener('load', resolve));
  frame.contentWindow.print();
}
