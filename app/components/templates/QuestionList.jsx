import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { GAP } from '../../constants/tokens';
import CardList from '../common/CardList';

/** A template's questions, following the editor to the one that it has `opened`, or to the top. */
export default function QuestionList({ editor: { ids, opened, sought }, ...cards }) {
  const list = useRef(null);
  const [drawn, setDrawn] = useState(false);

  const follow = useEffectEvent(() => {
    const index = sought ? -1 : ids.indexOf(opened.id);
    if (index < 0) list.current.scrollToOffset({ offset: 0, animated: false });
    else list.current.scrollToIndex({ index, viewOffset: -GAP.hair, animated: false });
  });
  useEffect(() => {
    if (drawn && (opened || sought)) follow();
  }, [drawn, opened, sought]);

  return <CardList ref={list} onLoad={() => setDrawn(true)} {...cards} />;
}
