/** A browser swaps screens at once, so a double tap's second half would land on whatever the first one opened. */
export function guardDoubleTaps() {
  let first;
  function guard(click) {
    const control = click.target.closest('[role]');
    if (click.detail > 1 && control !== first) click.stopPropagation();
    else first = control;
  }
  document.addEventListener('click', guard, { capture: true });
}
