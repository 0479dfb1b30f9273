import { ScrollView, StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { BODY_PADDING, scrollingProps } from './scrolling';

/** A body of a few cards. */
export default function ScrollBody({ read, ...scroll }) {
  return <ScrollView contentContainerStyle={styles.content} {...scrollingProps(read)} {...scroll} />;
}

const styles = StyleSheet.create({ content: { ...BODY_PADDING, gap: GAP.snug } });
