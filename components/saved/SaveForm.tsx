import { useRef, useState, type ReactNode } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { fitName, nameSchema } from '@/core/model/saved';
import { RecordTooLargeError } from '@/services/storage/disk';

interface Props {
  title: string;
  offeredName: string;
  /** More fields, under the name, and their state. */
  children?: ReactNode;
  othersChanged?: boolean;
  othersValid?: boolean;
  save: (name: string) => Promise<void>;
  onClose: () => void;
}

const describeFailure = (error: unknown) =>
  error instanceof RecordTooLargeError
    ? 'This is too large to save on the device.'
    : "Couldn't save. Free some space on this device, then try again.";

/** A name and a Save button. It closes once the write is done, and asks before losing typed text. */
export function SaveForm(props: Props) {
  const { title, children, othersChanged = false, othersValid = true, save, onClose } = props;
  const [firstName] = useState(() => fitName(props.offeredName));
  const [name, setName] = useState(firstName);
  const [submitted, setSubmitted] = useState(false);
  const [failure, setFailure] = useState<string>();
  const [leaving, setLeaving] = useState(false);
  const saving = useRef(false);

  const checked = nameSchema.safeParse(name);
  // An empty field is no mistake while the user is about to type.
  const nameError = submitted || name.trim() ? checked.error?.issues[0]?.message : undefined;

  function submit() {
    setSubmitted(true);
    if (saving.current || !checked.success || !othersValid) return;
    saving.current = true;
    setFailure(undefined);
    save(checked.data).then(onClose, (error) => {
      saving.current = false;
      setFailure(describeFailure(error));
    });
  }

  if (leaving) {
    return (
      <Dialog
        title="Discard your changes?"
        confirmLabel="Discard"
        onConfirm={onClose}
        cancelLabel="Keep editing"
        onCancel={() => setLeaving(false)}
      >
        <Text>What you entered has not been saved.</Text>
      </Dialog>
    );
  }
  return (
    <Dialog
      title={title}
      confirmLabel="Save"
      onConfirm={submit}
      onCancel={() => (name !== firstName || othersChanged ? setLeaving(true) : onClose())}
    >
      {!!failure && <Notice kind="error" text={failure} />}
      <TextField
        label="Name"
        value={name}
        error={nameError}
        onChangeText={setName}
        onSubmitEditing={submit}
        autoFocus={!children}
        selectTextOnFocus={!children && name === firstName}
        returnKeyType="done"
      />
      {children}
    </Dialog>
  );
}
