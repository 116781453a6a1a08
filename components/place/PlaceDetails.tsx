import { Linking, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import type { ShownPlace } from '@/services/selection/createSelection';
import { layout } from '@/style/theme';
import { colors, size, space } from '@/style/tokens';

import { firstValue, phoneLink, websiteLink } from './placeLinks';

/** The user's note, and the hours, phone and website where the data has them. */
export function PlaceDetails({ place, note }: { place: ShownPlace; note?: string }) {
  const { hours, phone, website } = place;
  const site = website ? websiteLink(website) : undefined;
  if (!note && !hours && !phone && !site) return null;
  return (
    <View>
      {!!note && <Detail icon="notes" label="Note" text={note} />}
      {!!hours && <Detail icon="schedule" label="Hours" text={hours.replace(/; */g, '\n')} />}
      {!!phone && (
        <Detail icon="call" label="Call" text={firstValue(phone)} url={phoneLink(phone)} />
      )}
      {site && <Detail icon="public" label="Website" text={site.host} url={site.url} />}
    </View>
  );
}

interface DetailProps {
  icon: IconName;
  label: string;
  text: string;
  url?: string;
}

function Detail({ icon, label, text, url }: DetailProps) {
  const { notices } = useServices();
  const content = (
    <>
      <Icon name={icon} size={size.rowIcon} color={colors.textSecondary} />
      <Text variant="small" color={url ? colors.accent : colors.text} style={layout.fill}>
        {text}
      </Text>
    </>
  );
  if (!url) return <View style={[styles.detail, styles.lines]}>{content}</View>;
  const open = () =>
    Linking.openURL(url).catch(() => notices.show({ text: `Couldn't open ${text}` }));
  return (
    <Touchable
      role="link"
      aria-label={`${label} ${text}`}
      onPress={() => void open()}
      style={styles.detail}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  detail: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  lines: { alignItems: 'flex-start' },
});
