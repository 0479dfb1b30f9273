import { useLayoutEffect } from 'react';
import { View } from 'react-native';

const placedAt = new WeakMap();

function place(cell, index) {
  placedAt.set(cell, index);
  const next =
    [...cell.parentNode.children].find((other) => (placedAt.get(other) ?? Infinity) > index) ?? null;
  if (cell.nextSibling === next) return;
  const focused = document.activeElement;
  cell.parentNode.insertBefore(cell, next);
  if (cell.contains(focused)) focused.focus({ preventScroll: true });
}

/** FlashList moves a recycled row on the screen only, while the Tab key and screen readers follow the document. */
export default function ListCell({ index, ref, ...cell }) {
  useLayoutEffect(() => place(ref.current, index), [index, ref]);
  return <View ref={ref} {...cell} />;
}
