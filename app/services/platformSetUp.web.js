/** A browser swaps screens at once, so a double tap's second half would land on whatever the first one opened. */
function guardDoubleTaps() {
  let first;
  function guard(click) {
    const control = click.target.closest('[role]');
    if (click.detail > 1 && control !== first) click.stopPropagation();
    else first = control;
  }
  document.addEventListener('click', guard, { capture: true });
}

export function setUpPlatform() {
  guardDoubleTaps();
  // Unless asked, a browser that is short of disk may clear a site's storage, drafts included.
  navigator.storage.persist();
}
