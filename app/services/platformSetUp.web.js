const layerOf = (element) => element.closest('[role=dialog]');

const gaveWayTo = (first, second) =>
  !first.isConnected || getComputedStyle(first).visibility === 'hidden' || layerOf(first) !== layerOf(second);

/** A browser swaps screens at once, so a double tap's second half would land on whatever the first one opened. */
function guardDoubleTaps() {
  let first = document.body;
  function guard(click) {
    const control = click.target.closest('[role]') ?? document.body;
    if (click.detail > 1 && gaveWayTo(first, control)) click.stopPropagation();
    else first = control;
  }
  document.addEventListener('click', guard, { capture: true });
}

export function setUpPlatform() {
  guardDoubleTaps();
  // Unless asked, a browser that is short of disk may clear a site's storage, drafts included.
  navigator.storage.persist();
}
