import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { quantityFrom } from '../../../rules/quantities';
import { GAP } from '../../constants/tokens';
import TextBox from '../common/TextBox';
import Words from '../common/Words';

const CHARACTER_WIDTH = 9;

/** The picked quantity, with the requested one at the end of the box. */
export default function QuantityBox({ line: { pickedQty, requestedQty }, onChange, ...input }) {
  const [typed, setTyped] = useState('');
  const outOf = `of ${requestedQty}`;
  const room = outOf.length * CHARACTER_WIDTH * useWindowDimensions().fontScale + GAP.tight;

  function take(text) {
    setTyped(text);
    onChange(quantityFrom(text));
  }

  return (
    <View style={[styles.box, { flexBasis: 2 * room }]}>
      <TextBox
        inputMode="numeric"
        autoComplete="off"
        // What was typed stands for as long as it means the line's quantity, so "1 " can become "1 200".
        value={quantityFrom(typed) === pickedQty ? typed : String(pickedQty ?? '')}
        onChangeText={take}
        contentStyle={{ paddingRight: room }}
        {...input}
      />
      <Words aria-hidden kind="detail" style={styles.outOf}>
        {outOf}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 3, justifyContent: 'center' },
  outOf: { position: 'absolute', right: GAP.snug, pointerEvents: 'none' },
});
