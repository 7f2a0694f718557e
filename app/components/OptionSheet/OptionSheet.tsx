import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { foldSearch } from '@domain/fold';

import { Icon } from '../Icon';
import type { Option } from '../option';
import { Row } from '../Row/Row';
import { SearchField } from '../SearchField/SearchField';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { styles } from './styles';

const SEARCH_FROM = 12;

type OptionSheetProps<Value> = {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
};

/** A choice from a list, open for as long as it is rendered. A long list can be searched. */
export const OptionSheet = <Value,>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode => {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const wanted = foldSearch(search.trim());
  const shown = wanted
    ? options.filter(({ label, hint = '' }) =>
        foldSearch(`${label} ${hint}`).includes(wanted),
      )
    : options;

  return (
    <Sheet visible title={title} scroll={false} onClose={onClose}>
      {options.length > SEARCH_FROM && (
        <View style={styles.search}>
          <SearchField
            label={t('common.search')}
            value={search}
            onChange={setSearch}
          />
        </View>
      )}
      <FlatList
        data={shown}
        keyExtractor={option => String(option.value)}
        initialNumToRender={SEARCH_FROM}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<Text tone="muted">{t('common.noMatches')}</Text>}
        renderItem={({ item }) => (
          <Row
            flat
            title={item.label}
            subtitle={item.hint}
            icon={item.icon}
            iconColor={item.color}
            tone={item.value === value ? 'accentText' : 'text'}
            trailing={
              item.value === value && (
                <Icon name="checkmark" tone="accentText" />
              )
            }
            onPress={() => {
              onClose();
              onChange(item.value);
            }}
          />
        )}
      />
    </Sheet>
  );
};
