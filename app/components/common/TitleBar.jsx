import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, TARGET } from '../../constants/tokens';
import Across, { FILL } from './Across';
import GlyphButton from './GlyphButton';
import Words from './Words';

/** A screen's heading. A `tab` has a large title and no way back; `children` stand at the right. */
export default function TitleBar({ title, subtitle, tab, children }) {
  const navigation = useNavigation();
  const goBack = useCallback(() => navigation.goBack(), [navigation]);
  return (
    <Across style={styles.bar}>
      {!tab && <GlyphButton icon="chevron-back" label="Back" style={styles.back} onPress={goBack} />}
      <View style={FILL}>
        <Words kind={tab ? 'display' : 'title'} role="heading" numberOfLines={2}>
          {title}
        </Words>
        {Boolean(subtitle) && (
          <Words kind="detail" numberOfLines={2}>
            {subtitle}
          </Words>
        )}
      </View>
      {children}
    </Across>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TARGET.least },
  back: { marginLeft: -GAP.snug, marginRight: -GAP.tight },
});
