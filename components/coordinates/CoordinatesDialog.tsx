import { useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { COORDINATES_ERROR, parseCoordinates } from '@/core/coordinates/parseCoordinates';
import { useShowPlace } from '@/hooks/useShowPlace';

export function CoordinatesDialog({ onClose }: { onClose: () => void }) {
  const showPlace = useShowPlace();
  const [text, setText] = useState('');
  const [refusedText, setRefusedText] = useState<string>();

  function go() {
    const point = parseCoordinates(text);
    if (!point) return setRefusedText(text);
    onClose();
    showPlace(point);
  }

  return (
    <Dialog title="Go to a point" confirmLabel="Go" onConfirm={go} onCancel={onClose}>
      <TextField
        label="Coordinates"
        placeholder="48.8584, 2.2945, or a map link"
        error={text === refusedText ? COORDINATES_ERROR : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={go}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="go"
        submitBehavior="submit"
      />
    </Dialog>
  );
}
