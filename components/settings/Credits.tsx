import { Linking, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import { layout } from '@/style/theme';
import { colors, size, space } from '@/style/tokens';

const CREDITS = [
  {
    title: '© OpenStreetMap contributors',
    detail: 'Streets, places, addresses and routes, under the ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'Fix the map',
    detail: 'Report a mistake to OpenStreetMap',
    url: 'https://www.openstreetmap.org/fixthemap',
  },
  {
    title: 'GeoNames',
    detail: 'Cities and regions, under CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    title: 'World countries',
    detail: 'Country names by Mohammed Le Doze, under the ODbL',
    url: 'https://github.com/mledoze/countries',
  },
  { title: 'OurAirports', detail: 'Airports', url: 'https://ourairports.com/data' },
  {
    title: 'Natural Earth',
    detail: 'Borders and coasts',
    url: 'https://www.naturalearthdata.com',
  },
  {
    title: 'NASA Blue Marble',
    detail: 'Imagery of the globe',
    url: 'https://visibleearth.nasa.gov',
  },
  {
    title: 'Google Maps terms',
    detail: 'These apply to Google’s map and to street view',
    url: 'https://maps.google.com/help/terms_maps/',
  },
  {
    title: 'Google privacy policy',
    detail: 'How Google treats what those send it',
    url: 'https://policies.google.com/privacy',
  },
];

export function Credits() {
  const { notices } = useServices();
  const open = (url: string) =>
    void Linking.openURL(url).catch(() => notices.show({ text: `Couldn't open ${url}` }));
  return (
    <View>
      {CREDITS.map(({ title, detail, url }) => (
        <Touchable key={url} role="link" onPress={() => open(url)} style={[layout.row, styles.row]}>
          <View style={layout.fill}>
            <Text variant="bodyMedium" color={colors.accent}>
              {title}
            </Text>
            <Text variant="small" color={colors.textSecondary}>
              {detail}
            </Text>
          </View>
          <Icon name="open-in-new" size={size.rowIcon} color={colors.textSecondary} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.m,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
});
