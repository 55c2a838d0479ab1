import { errorMessages, findWebAddress } from '@earmark/contract';
import { getStringAsync } from 'expo-clipboard';
import { useFormik } from 'formik';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { ALREADY_SAVED, saveAddress } from '../../playlist/saving';
import { showToast, type SaveRefusal } from '../../stores';
import { MAKE_ROOM } from '../../utils/remedies';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

const addressSchema = z.string().transform(findWebAddress).pipe(z.string(errorMessages.INVALID_URL));

interface AddUrlSheetProps {
  visible: boolean;
  onClose: () => void;
  onUpgrade: () => void;
}

/** Keeps what was typed until it has been saved, even when closed in between. */
export function AddUrlSheet({ visible, onClose, onUpgrade }: AddUrlSheetProps): ReactNode {
  const [refusal, setRefusal] = useState<SaveRefusal>();
  const form = useFormik({
    initialValues: { address: '' },
    validateOnChange: false,
    validate({ address }) {
      const issue = addressSchema.safeParse(address).error?.issues[0];
      return issue ? { address: issue.message } : {};
    },
    async onSubmit({ address }, { resetForm }) {
      const outcome = await saveAddress(addressSchema.parse(address), 'manual');
      if (outcome.kind === 'refused') return setRefusal(outcome.refusal);
      if (outcome.kind === 'duplicate') showToast(ALREADY_SAVED);
      resetForm();
      close();
    },
  });

  function close(): void {
    setRefusal(undefined);
    onClose();
  }

  function type(address: string): void {
    setRefusal(undefined);
    form.setErrors({});
    void form.setFieldValue('address', address);
  }

  async function paste(): Promise<void> {
    // A browser rejects when the listener refuses access, where a phone gives empty text.
    const copied = await getStringAsync().catch(() => '');
    const address = findWebAddress(copied);
    if (address) type(address);
    else form.setErrors({ address: 'No web address to paste. Copy one first' });
  }

  function submit(): void {
    if (!form.isSubmitting) form.handleSubmit();
  }

  return (
    <BottomSheet visible={visible} onClose={close} title="Add an article">
      <TextField
        label="Web address"
        placeholder="example.com/story"
        value={form.values.address}
        error={form.errors.address ?? refusal?.message}
        onChangeText={type}
        onSubmitEditing={submit}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="done"
        submitBehavior="submit"
        trailing={
          form.values.address ? (
            <IconButton icon="close" iconSize={20} color="inkSoft" label="Clear" onPress={() => type('')} />
          ) : (
            <Button size="small" variant="plain" icon="paste" label="Paste" onPress={() => void paste()} />
          )
        }
      />
      {refusal?.code === 'PLAYLIST_FULL' ? (
        <>
          <AppText color="inkSoft">{MAKE_ROOM}</AppText>
          <Button
            label="Upgrade"
            onPress={() => {
              close();
              onUpgrade();
            }}
          />
        </>
      ) : (
        <Button label="Save" busy={form.isSubmitting} onPress={submit} />
      )}
    </BottomSheet>
  );
}
