import { zUpdateFollowRequest } from '@saturday-five/shared';

import { SwitchRow, TextField, type TextFieldProps } from '@/components';

const MAX_NICKNAME_LENGTH = zUpdateFollowRequest.shape.nickname.unwrap().maxLength ?? undefined;

/** A blank nickname is none. */
export function parseNickname(text: string): string | null {
  return text.trim() || null;
}

export function NicknameField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label="Nickname"
      placeholder="Optional, like Mum"
      maxLength={MAX_NICKNAME_LENGTH}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}

export function FamilySwitchRow(props: { value: boolean; onChange: (isFamily: boolean) => void }) {
  return (
    <SwitchRow icon="family" title="Family" subtitle="Keeps their barcode on your Barcode tab" {...props} />
  );
}
