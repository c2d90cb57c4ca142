export async function printHtml(html: string): Promise<void> {
  document.getElementById('printout')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'printout',
    title: 'Printout',
    className: 'spoken',
    tabIndex: -1,
    ariaHidden: 'true',
    srcdoc: html,
  });
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}
