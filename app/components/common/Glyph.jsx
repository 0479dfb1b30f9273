import Ionicons from '@expo/vector-icons/Ionicons';

/** An icon is decoration: the words beside it, or its button's label, carry the meaning. */
export default function Glyph({ size = 20, ...icon }) {
  return <Ionicons aria-hidden selectable={false} size={size} {...icon} />;
}
