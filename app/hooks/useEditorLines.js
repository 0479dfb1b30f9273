import { useMemo, useRef, useState } from 'react';

const asLineFields = {
  items: ({ id, code, description }) => ({ itemId: id, itemCode: code, itemDescription: description }),
  locations: ({ code }) => ({ locationCode: code }),
};

/**
 * The lines of the editor's form. `lookup` is the `{lineId, master}` being chosen: a new line asks for its item,
 * then for its location. `actions` never changes, so that typing redraws one line only.
 */
export function useEditorLines({ values, setValues }) {
  const [lookup, setLookup] = useState(null);
  const added = useRef(0);

  const actions = useMemo(() => {
    const setLines = (change) => setValues((held) => ({ ...held, lines: change(held.lines) }));
    return {
      append: (line) => setLines((lines) => [...lines, line]),
      change: (id, fields) =>
        setLines((lines) => lines.map((line) => (line.id === id ? { ...line, ...fields } : line))),
      remove: (id) => setLines((lines) => lines.filter((line) => line.id !== id)),
      lookUp: (lineId, master) => setLookup({ lineId, master }),
    };
  }, [setValues]);

  return {
    actions,
    lookup,
    closeLookup: () => setLookup(null),
    add() {
      added.current += 1;
      actions.lookUp(`new-${added.current}`, 'items');
    },
    choose(row) {
      const { lineId, master } = lookup;
      const fields = asLineFields[master](row);
      const isNew = !values.lines.some(({ id }) => id === lineId);
      if (isNew) actions.append({ id: lineId, requestedQty: '', ...fields });
      else actions.change(lineId, fields);
      setLookup(isNew ? { lineId, master: 'locations' } : null);
    },
  };
}
