import { toSearchKey } from '@saturday-five/shared';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { ListGroupItem } from './ListGroup';
import { OptionRow } from './OptionRow';
import type { OptionPickerProps } from './OptionSheet';
import { Screen } from './Screen';
import { TextField } from './TextField';
import { useCloseOnBlur } from './use-close-on-blur';

/** Picks one option from a long, searchable list. It covers the screen for as long as it is rendered. */
export function SearchPicker<T>({ title, options, value, onChange, onClose }: OptionPickerProps<T>) {
  useCloseOnBlur(onClose);
  const insets = useSafeAreaInsets();
  const [searchTerm, setSearchTerm] = useState('');
  const searchKeys = useMemo(() => options.map((option) => toSearchKey(option.label)), [options]);
  const searchKey = toSearchKey(searchTerm);
  const matches = options.filter((_, index) => searchKeys[index]?.includes(searchKey));

  return (
    <Modal animationType="slide" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Screen title={title} action={<IconButton icon="close" label="Close" onPress={onClose} />}>
        <View style={styles.search}>
          <TextField
            label="Search"
            placeholder="Type a name"
            value={searchTerm}
            onChangeText={setSearchTerm}
            autoCorrect={false}
            returnKeyType="search"
            clearButtonMode="while-editing"
          />
        </View>
        <KeyboardAvoidingView behavior="padding" style={styles.list}>
          <FlashList
            data={matches}
            keyExtractor={(option) => String(option.value)}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
              paddingHorizontal: spacing.gutter,
              paddingBottom: insets.bottom + spacing.xl,
            }}
            ListEmptyComponent={
              <EmptyState
                icon="search"
                title="No matches"
                message="Check the spelling, or try part of the name."
              />
            }
            renderItem={({ item, index }) => (
              <ListGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
                <OptionRow
                  option={item}
                  isSelected={item.value === value}
                  onPress={() => {
                    onChange(item.value);
                    onClose();
                  }}
                />
              </ListGroupItem>
            )}
          />
        </KeyboardAvoidingView>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  list: { flex: 1 },
});
