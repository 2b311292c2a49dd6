/**
 * Safari lays its keyboard over the page, and slides the page up to chase the caret. Only
 * `visualViewport` says what is left, so the body is made to fill just that.
 */
export function fitAboveKeyboard(): void {
  const viewport = window.visualViewport;
  if (!viewport) return;

  const fit = () => {
    // A pinch shrinks and moves the viewport too, and then the page has to stay put.
    const top = viewport.scale > 1.01 ? 0 : viewport.offsetTop;
    document.body.style.height = `${Math.round(viewport.height * viewport.scale)}px`;
    // Unlike `top`, a transform takes the windows along, which have a fixed position.
    document.body.style.transform = `translateY(${top}px)`;
    // The keyboard is translucent, and the page behind the app is the splash screen's blue.
    document.body.style.background = 'Canvas';
  };
  viewport.addEventListener('scroll', fit);
  viewport.addEventListener('resize', () => {
    fit();
    showCaret();
  });

  // A field may shrink some frames later than the page, as the Write sheet's does.
  let height = 0;
  const shrinking = new ResizeObserver(([field]) => {
    const before = height;
    height = field?.contentRect.height ?? 0;
    if (height < before) showCaret();
  });
  document.addEventListener('focusin', ({ target }) => {
    height = 0;
    shrinking.disconnect();
    if (target instanceof HTMLTextAreaElement) shrinking.observe(target);
  });
}

function showCaret(): void {
  const field = document.activeElement;
  if (!(field instanceof HTMLInputElement || field instanceof HTMLTextAreaElement)) return;
  field.scrollIntoView({ block: 'nearest' });
  // Browsers don't say where the caret is drawn, so it is estimated from its position in the text.
  const share = (field.selectionEnd ?? 0) / Math.max(1, field.value.length);
  field.scrollTop = share * field.scrollHeight - field.clientHeight / 2;
}
