import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import ListCell from './ListCell';
import { BODY_PADDING, scrollingProps } from './scrolling';

const DRAW_AHEAD = 900;
// Left on, it would scroll a banner or a new first row out of sight as it arrives.
const STAY_AT_OFFSET = { disabled: true };

const idOf = (item) => item.id;
const Gap = () => <View style={styles.gap} />;

/**
 * A body of many cards, of which only those near the screen are drawn. Rows are recycled, so give one that
 * holds an input or state a `key`. `joined` rows have no gap. The children of `above` bring their own, by Spaced.
 */
export default function CardList({ read, above, below, joined, ...list }) {
  return (
    <FlashList
      keyExtractor={idOf}
      drawDistance={DRAW_AHEAD}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      contentContainerStyle={BODY_PADDING}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={joined ? undefined : Gap}
      ListHeaderComponent={above}
      ListFooterComponent={below && <View style={styles.below}>{below}</View>}
      {...scrollingProps(read)}
      {...list}
    />
  );
}

/** Things above a list's first row, with the gap that they need. */
export const Spaced = ({ children }) => <View style={styles.above}>{children}</View>;

const styles = StyleSheet.create({
  gap: { height: GAP.snug },
  above: { gap: GAP.snug, marginBottom: GAP.snug },
  below: { gap: GAP.snug, marginTop: GAP.snug },
});
