import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useLiveRegion } from '@/hooks/useLiveRegion';
import { colors, space } from '@/style/tokens';

interface Props {
  title: string;
  detail?: string;
  /** Its spinner sits in the heading, so that the rows below stay where they are. */
  loading?: boolean;
  /** A button at the right, which moves `detail` under the title. */
  action?: ReactNode;
}

export function ListHeading({ title, detail, loading, action }: Props) {
  const live = useLiveRegion(detail && title, detail);
  return (
    <View style={styles.heading}>
      <View style={[styles.words, !action && styles.oneLine]}>
        <View style={styles.title}>
          <Text role="heading" variant="smallMedium">
            {title}
          </Text>
          {loading && <Spinner />}
        </View>
        {!!detail && (
          <Text {...live} variant="small" color={colors.textSecondary}>
            {detail}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.l,
    backgroundColor: colors.row,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  words: { flex: 1, paddingVertical: space.s },
  oneLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.s, minHeight: 22 },
});
