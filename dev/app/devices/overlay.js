/** An element that hangs from the middle of the top edge, where headers have no control. */
export function createOverlay(tag, textContent, style) {
  const element = Object.assign(document.createElement(tag), { textContent });
  Object.assign(element.style, {
    position: 'fixed',
    top: 0,
    left: '50%',
    transform: 'translateX(-50%)',
    zIndex: 100000,
    border: 0,
    borderRadius: '0 0 8px 8px',
    background: '#1E2535',
    fontFamily: 'system-ui, sans-serif',
    ...style,
  });
  return element;
}
