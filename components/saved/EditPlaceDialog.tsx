import capitalize from 'lodash/capitalize';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import { noteSchema, PLACE_COLOURS, type SavedPlace } from '@/core/model/saved';
import { colors, pinColors, radius, space } from '@/style/tokens';

import { SaveForm } from './SaveForm';

export function EditPlaceDialog({ place, onClose }: { place: SavedPlace; onClose: () => void }) {
  const { storage } = useServices();
  const [note, setNote] = useState(place.note ?? '');
  const [colour, setColour] = useState(place.colour);
  const noteError = noteSchema.safeParse(note.trim()).error?.issues[0]?.message;

  // Only what was changed, so that an edit made meanwhile in another tab stays.
  const edits = {
    ...(note.trim() !== (place.note ?? '') && { note: note.trim() || undefined }),
    ...(colour !== place.colour && { colour }),
  };

  return (
    <SaveForm
      title="Edit place"
      offeredName={place.name}
      othersChanged={Object.keys(edits).length > 0}
      othersValid={!noteError}
      save={(name) => storage.places.edit(place, name === place.name ? edits : { ...edits, name })}
      onClose={onClose}
    >
      <TextField
        label="Note"
        value={note}
        error={noteError}
        onChangeText={setNote}
        multiline
        numberOfLines={3}
      />
      <Text aria-hidden variant="smallMedium" color={colors.textSecondary}>
        Colour
      </Text>
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {PLACE_COLOURS.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-label={capitalize(option)}
            aria-checked={option === colour}
            onPress={() => setColour(option)}
            style={[styles.swatch, { backgroundColor: pinColors[option] }]}
          >
            {option === colour && (
              <Icon name="check" color={option === 'yellow' ? colors.text : colors.onAccent} />
            )}
          </Touchable>
        ))}
      </View>
    </SaveForm>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -space.xs },
  swatch: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
