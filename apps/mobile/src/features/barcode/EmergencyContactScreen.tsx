import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { z } from 'zod';

import { Banner, Button, FormExit, FormScreen, Text, TextField } from '@/components';
import { useAccountValue } from '@/runtime';

import {
  emergencyContactSchema,
  MAX_CONTACT_NAME_LENGTH,
  STORED_EMERGENCY_CONTACTS,
  type EmergencyContact,
} from './emergency-contacts';

interface ContactFormProps {
  contact: EmergencyContact | undefined;
  /** Receives undefined to remove the contact. */
  onSave: (contact: EmergencyContact | undefined) => Promise<void>;
}

function ContactForm({ contact, onSave }: ContactFormProps) {
  const initialValues = contact ?? { name: '', phone: '' };
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const phoneField = useRef<TextInput>(null);
  const save = useMutation({ mutationFn: onSave });

  const parsed = emergencyContactSchema.safeParse(values);
  const errors = hasSubmitted && parsed.error ? z.flattenError(parsed.error).fieldErrors : {};

  function submitContact() {
    setHasSubmitted(true);
    if (parsed.success) save.mutate(parsed.data);
  }

  return (
    <>
      <TextField
        label="Name"
        value={values.name}
        onChangeText={(name) => setValues({ ...values, name })}
        error={errors.name?.[0]}
        maxLength={MAX_CONTACT_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneField.current?.focus()}
      />
      <TextField
        ref={phoneField}
        label="Phone number"
        value={values.phone}
        onChangeText={(phone) => setValues({ ...values, phone })}
        error={errors.phone?.[0]}
        inputMode="tel"
        onSubmitEditing={submitContact}
      />
      {save.isError && (
        <Banner
          tone="warning"
          icon="warning"
          title="Couldn’t save"
          message="Your phone may be out of space."
        />
      )}
      <Button label="Save" isLoading={save.isPending} onPress={submitContact} />
      {contact && (
        <Button variant="plain" icon="delete" label="Remove contact" onPress={() => save.mutate(undefined)} />
      )}
      <FormExit
        hasUnsavedChanges={values.name !== initialValues.name || values.phone !== initialValues.phone}
        isSaved={save.isSuccess}
      />
    </>
  );
}

export function EmergencyContactScreen({ athleteId }: { athleteId: string }) {
  const [contacts, saveContacts] = useAccountValue(STORED_EMERGENCY_CONTACTS);

  function saveContact(contact: EmergencyContact | undefined) {
    const updatedContacts = { ...contacts };
    if (contact) updatedContacts[athleteId] = contact;
    else delete updatedContacts[athleteId];
    return saveContacts(updatedContacts);
  }

  return (
    <FormScreen title="Emergency contact">
      <Text color="textSecondary">
        Shown under the barcode, so a volunteer knows who to call. It’s stored only on this phone.
      </Text>
      {contacts && <ContactForm contact={contacts[athleteId]} onSave={saveContact} />}
    </FormScreen>
  );
}
